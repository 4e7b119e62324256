import clsx from 'clsx';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { TEXT_CLASS, type Tone } from '../../theme';

const SIZE_CLASS = {
  hero: 'text-hero',
  title: 'text-title',
  heading: 'text-heading',
  section: 'text-section',
  row: 'text-row',
  body: 'text-body',
  caption: 'text-caption',
};
const WEIGHT_CLASS = { regular: 'font-400', medium: 'font-500', semibold: 'font-600' };
const BOLD_SIZES = new Set(['hero', 'title', 'heading', 'section']);

// NativeWind drops the tabular-nums class on phones.
const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const MAX_TEXT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZE_CLASS;
  weight?: keyof typeof WEIGHT_CLASS;
  tone?: Tone;
  /** Digits of equal width, for amounts that line up or change in place. */
  figure?: boolean;
  /** Grows only a little with the phone's text size, for a label in a box of fixed size. */
  confined?: boolean;
}

export function Text({
  size = 'body',
  weight = BOLD_SIZES.has(size) ? 'semibold' : 'regular',
  tone = 'ink',
  figure,
  confined,
  className,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={confined ? 1.1 : MAX_TEXT_SCALE}
      className={clsx(
        SIZE_CLASS[size],
        WEIGHT_CLASS[weight],
        TEXT_CLASS[tone],
        confined && 'web:[--text-cap:1.1]',
        className
      )}
      style={figure ? [TABULAR, style] : style}
      {...props}
    />
  );
}

/** A stretch of another colour inside a Text. */
export function Span({ tone, ...props }: NativeTextProps & { tone: Tone }) {
  return <NativeText className={TEXT_CLASS[tone]} {...props} />;
}

/** The parts of a caption that are there, with a dot between them. */
export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');
