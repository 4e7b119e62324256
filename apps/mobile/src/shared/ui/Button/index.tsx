import clsx from 'clsx';
import { ActivityIndicator } from 'react-native';
import { usePalette, useTextScale } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const VARIANTS = {
  filled: { box: 'bg-action', tone: 'on-action' },
  outlined: { box: 'border-2 border-action', tone: 'gain' },
  quiet: { box: 'bg-surface', tone: 'ink' },
  danger: { box: 'bg-loss-tint', tone: 'loss' },
} as const;
const DISABLED = { box: 'bg-surface', tone: 'muted' } as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  disabled,
  busy,
  className,
}: ButtonProps) {
  const palette = usePalette();
  const { stacked } = useTextScale();
  const { box, tone } = disabled ? DISABLED : VARIANTS[variant];
  return (
    <Touchable
      feedback="shrink"
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-xl px-3 py-1',
        box,
        stacked && 'min-w-full',
        className
      )}>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text size="row" weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
