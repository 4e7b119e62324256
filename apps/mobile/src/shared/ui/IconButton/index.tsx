import clsx from 'clsx';
import type { Colour } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tone?: Colour;
  disabled?: boolean;
}

export function IconButton({ icon, label, tone, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={clsx('h-11 w-11 items-center justify-center', props.disabled && 'opacity-40')}
      {...props}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}
