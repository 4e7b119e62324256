import type { Tone } from '../../theme';
import { Text } from '../Text';

const MOST_CHARACTERS_AT_FULL_SIZE = 10;

/** A screen's one big figure, given formatted. Its kuruş are set smaller. */
export function BigAmount({ value, tone }: { value: string; tone?: Tone }) {
  // Three digits after a mark are a group, not a fraction.
  const fraction = /[.,](\d{2}|\d{4,})$/.exec(value)?.[0] ?? '';
  const whole = value.slice(0, value.length - fraction.length);
  const fits = whole.length <= MOST_CHARACTERS_AT_FULL_SIZE;
  return (
    <Text
      figure
      confined
      size={fits ? 'hero' : 'title'}
      tone={tone}
      numberOfLines={1}
      adjustsFontSizeToFit
      className="tracking-[-0.7px]">
      {whole}
      <Text
        confined
        size="heading"
        tone="muted"
        className={fits ? 'leading-[42px]' : 'leading-[30px]'}>
        {fraction}
      </Text>
    </Text>
  );
}
