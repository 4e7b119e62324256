import { Portal } from '@gorhom/portal';
import { useId, useState } from 'react';
import { SheetPanel } from '../gestures';
import type { SheetProps } from './SheetPanel';

export { SheetHost } from './SheetHost';

/** For short choices and explanations. Anything with a text field gets a screen instead. */
export function Sheet(props: SheetProps) {
  // The host lists its sheets side by side, and would hand a closed one's state to the next.
  const key = useId();
  const [mounted, setMounted] = useState(false);
  if (props.visible && !mounted) setMounted(true);
  if (!mounted) return null;

  const onGone = () => {
    props.onClose();
    props.onGone?.();
    setMounted(false);
  };
  return (
    <Portal>
      <SheetPanel key={key} {...props} onGone={onGone} />
    </Portal>
  );
}
