import clsx from 'clsx';
import { TEXT_CLASS, typeAt, useTextScale, type Tone, type TypeSize } from '../../theme';
import { TABULAR, Words, type WordsProps } from './Words';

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

const CONFINED_SCALE = 1.2;

interface TextProps extends WordsProps {
  size?: TypeSize;
  weight?: keyof typeof WEIGHT_CLASS;
  tone?: Tone;
  /** Digits of equal width, for amounts that line up or change in place. */
  figure?: boolean;
  /** Grows only a little with the text size, for a label in a box of fixed size. */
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
  const { scale, type } = useTextScale();
  const scaled = type && (confined ? typeAt(size, Math.min(scale, CONFINED_SCALE)) : type[size]);
  return (
    <Words
      allowFontScaling={false}
      className={clsx(
        SIZE_CLASS[size],
        WEIGHT_CLASS[weight],
        TEXT_CLASS[tone],
        figure && 'web:tabular-nums',
        className
      )}
      style={figure || scaled ? [figure && TABULAR, scaled, style] : style}
      {...props}
    />
  );
}

/** Sizes a text input. It gets no line height, which would push its text off centre on iOS. */
export function useInputType(size: TypeSize) {
  const { fontSize } = typeAt(size, useTextScale().scale);
  return { allowFontScaling: false, style: { fontSize } };
}

/** A stretch of another colour inside a Text. */
export function Span({ tone, ...props }: WordsProps & { tone: Tone }) {
  return <Words className={TEXT_CLASS[tone]} {...props} />;
}

/** A date that moves to the next line whole. */
export const unbroken = (words: string) => words.replaceAll(' ', '\u00a0');

/** The parts of a caption that are there, with a dot between them. */
export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');
