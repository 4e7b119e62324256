import clsx from 'clsx';
import { View } from 'react-native';
import { useTextScale } from '../../theme';
import type { DayPickerProps } from './props';

/** The browser's own date input lies unseen over the field, and shows while it is being typed in. */
export function DayPicker({ label, value, max, onChange, className, children }: DayPickerProps) {
  const { type } = useTextScale();
  return (
    <View className={clsx(className, 'focus-within:border-ink')}>
      {children}
      <input
        type="date"
        aria-label={label}
        value={value}
        max={max}
        onChange={({ target }) => onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        style={{ fontSize: type?.row.fontSize }}
        className="absolute inset-0 h-full w-full cursor-pointer rounded-xl bg-canvas px-4 font-400 text-row text-ink opacity-0 outline-none focus:opacity-100"
      />
    </View>
  );
}
