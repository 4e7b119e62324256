import { mapValues } from 'es-toolkit';
import { createContext, use } from 'react';
import { Dimensions, type ScaledSize } from 'react-native';
import { TYPE, type TypeSize } from './type';

export const TEXT_SIZES = [1, 1.15, 1.3, 1.5, 1.75, 2];
const LARGEST = Math.max(...TEXT_SIZES);
/** In a wider window the app is a column of this width. */
const WIDEST = 480;
const GUTTERS = 48;

/** Gives a part of a wrapping row a line to itself. */
export const WHOLE_LINE = { minWidth: '100%', maxWidth: '100%' } as const;

/** A title gains as many pixels as a row's text, so it stays the larger and its words still fit. */
export function typeAt(size: TypeSize, scale: number) {
  const [usual, usualLine] = TYPE[size];
  const fontSize = usual + Math.min(usual, TYPE.row[0]) * (scale - 1);
  return { fontSize, lineHeight: Math.ceil((usualLine * fontSize) / usual) };
}

/** The app's text size times the phone's, and the room that this leaves. */
export function textScaleOf(textSize: number, window: Pick<ScaledSize, 'width' | 'fontScale'>) {
  const scale = Math.min(textSize * window.fontScale, LARGEST);
  const width = Math.min(window.width, WIDEST);
  const room = width / scale;
  return {
    scale,
    /** Absent at the usual size, where a text's class is enough. */
    type: scale === 1 ? undefined : mapValues(TYPE, (_, size) => typeAt(size, scale)),
    lineWidth: width - GUTTERS,
    /** What a row can do without is left out. */
    narrow: room < 340,
    /** Fields and panels take a line each, and a table's figures go under the name. */
    cramped: room < 290,
    /** So do buttons, and the parts of a row. */
    stacked: room < 240,
  };
}

export const TextScaleContext = createContext(textScaleOf(1, Dimensions.get('window')));

export const useTextScale = () => use(TextScaleContext);
