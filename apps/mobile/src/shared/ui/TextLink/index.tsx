import clsx from 'clsx';
import type { Tone } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => unknown;
  chevron?: boolean;
  tone?: Tone;
  className?: string;
}

export function TextLink({ label, onPress, chevron, tone = 'gain', className }: TextLinkProps) {
  return (
    <Touchable
      onPress={onPress}
      className={clsx('min-h-11 min-w-11 flex-row items-center gap-0.5 py-1.5', className)}>
      <Text weight="medium" tone={tone} className="shrink">
        {label}
      </Text>
      {chevron && <Icon name="chevron-forward" size={16} tone={tone} />}
    </Touchable>
  );
}
