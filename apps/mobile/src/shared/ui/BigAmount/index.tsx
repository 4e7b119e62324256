import { typeAt, useTextScale, type Tone } from '../../theme';
import { Text } from '../Text';

/** A digit's width, and the size of the kuruş, as shares of the figure's size. */
const DIGIT_WIDTH = 0.6;
const FRACTION_SIZE = 0.6;

interface BigAmountProps {
  value: string;
  tone?: Tone;
  fractionTone?: Tone;
  /** The padding of the box that it stands in, both sides together. */
  inset?: number;
}

/** A screen's one big figure, given formatted, as large as fits a line. Its kuruş are set smaller. */
export function BigAmount({ value, tone, fractionTone = 'muted', inset = 0 }: BigAmountProps) {
  const { scale, lineWidth } = useTextScale();
  // Three digits after a mark are a group, not a fraction.
  const fraction = /[.,](\d{2}|\d{4,})$/.exec(value)?.[0] ?? '';
  const whole = value.slice(0, value.length - fraction.length);
  const { fontSize: wanted, lineHeight } = typeAt('hero', scale);
  const ems = DIGIT_WIDTH * (whole.length + FRACTION_SIZE * fraction.length);
  const fontSize = Math.min(wanted, (lineWidth - inset) / ems);
  return (
    <Text
      figure
      size="hero"
      tone={tone}
      className="tracking-[-0.7px]"
      style={{ fontSize, lineHeight }}>
      {whole}
      <Text
        size="heading"
        tone={fractionTone}
        style={{ fontSize: FRACTION_SIZE * fontSize, lineHeight }}>
        {fraction}
      </Text>
    </Text>
  );
}
