import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="h-11 w-11 items-center justify-center">
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={checked ? 'leaf' : 'outline'}
      />
    </Touchable>
  );
}
