import clsx from 'clsx';
import type { TouchableProps } from './props';

const PRESSED = { shrink: 'enabled:active:scale-[0.96]', dim: 'enabled:active:opacity-55' };

/** The browser's own button. A Pressable would be drawn again on each hover, focus and press. */
export function Touchable({
  feedback = 'dim',
  onPress,
  accessibilityHint: _,
  className,
  ...props
}: TouchableProps) {
  return (
    <button
      type="button"
      onClick={(click) => {
        // As on a phone, only the innermost one is pressed.
        click.stopPropagation();
        onPress?.();
      }}
      className={clsx('view touch-manipulation text-start', PRESSED[feedback], className)}
      {...props}
    />
  );
}
