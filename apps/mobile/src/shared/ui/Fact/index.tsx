import { View } from 'react-native';
import { useTextScale, type Tone } from '../../theme';
import { Text } from '../Text';

interface FactProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** A label and its figure on one line, read out together. */
export function Fact({ label, value, tone }: FactProps) {
  const { cramped } = useTextScale();
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-3 py-1">
      <Text tone="muted" className={cramped ? 'shrink' : 'min-w-[40%] flex-1'}>
        {label}
      </Text>
      <Text figure weight="semibold" tone={tone} className="ml-auto shrink text-right">
        {value}
      </Text>
    </View>
  );
}
