import { clamp, range, uniqBy } from 'es-toolkit';
import { useTextScale } from '../../theme';
import { Text } from '../Text';

// Both at the usual text size.
export const LABEL_HEIGHT = 18;
const CHARACTER_WIDTH = 7.6;

interface LabelProps {
  text: string;
  x: number;
  top: number;
  width: number;
}

/** Centred on `x`, or flush with the edge where it would cross it. */
export function Label({ text, x, top, width }: LabelProps) {
  const { scale } = useTextScale();
  const room = Math.min((text.length + 1) * CHARACTER_WIDTH * scale, width);
  const left = clamp(x - room / 2, 0, width - room);
  const textAlign = left === 0 ? 'left' : left === width - room ? 'right' : 'center';
  return (
    <Text
      figure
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
  const letters = Math.max(...[0, Math.round(last / 2), last].map((at) => nameOf(at).length));
  // The first name and half of the next share a gap.
  const gaps = clamp(Math.floor(width / (1.5 * letters * CHARACTER_WIDTH)), 1, 3);
  const inner = range(1, gaps).map((tick) => Math.round((tick * last) / gaps));
  const ticks = [0, last, ...inner].map((index) => ({ index, text: nameOf(index) }));
  return uniqBy(ticks, ({ text }) => text);
}
