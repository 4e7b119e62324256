import { clamp, range, uniqBy } from 'es-toolkit';
import { Text } from '../Text';

export const LABEL_HEIGHT = 18;

/** The widest that a caption's character gets, with large text. */
const CHARACTER_WIDTH = 8.5;

interface LabelProps {
  text: string;
  x: number;
  top: number;
  width: number;
}

/** Centred on `x`, or flush with the edge where it would cross it. */
export function Label({ text, x, top, width }: LabelProps) {
  const room = (text.length + 1) * CHARACTER_WIDTH;
  const left = clamp(x - room / 2, 0, width - room);
  const textAlign = left === 0 ? 'left' : left === width - room ? 'right' : 'center';
  return (
    <Text
      figure
      confined
      size="caption"
      tone="muted"
      className="absolute"
      style={{ top, left, width: room, textAlign }}>
      {text}
    </Text>
  );
}

/** Evenly spread points to name, the first and last among them, with no name twice. */
export function ticksOf(last: number, nameOf: (index: number) => string, width: number) {
  // The first name and half of the next share a gap.
  const gaps = 1.5 * nameOf(0).length * CHARACTER_WIDTH < width / 3 ? 3 : 2;
  const inner = range(1, gaps).map((tick) => Math.round((tick * last) / gaps));
  const ticks = [0, last, ...inner].map((index) => ({ index, text: nameOf(index) }));
  return uniqBy(ticks, ({ text }) => text);
}
