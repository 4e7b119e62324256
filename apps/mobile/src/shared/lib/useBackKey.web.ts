import { useEffect } from 'react';

/** Takes Escape and the browser's back button, ahead of a form underneath. */
export function useBackKey(onBack: () => void) {
  useEffect(() => {
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true };
    document.addEventListener('keyup', ({ key }) => key === 'Escape' && onBack(), options);
    window.navigation?.addEventListener(
      'navigate',
      (event) => {
        if (!event.userInitiated || event.navigationType !== 'traverse') return;
        event.preventDefault();
        onBack();
      },
      options
    );
    return () => listening.abort();
  }, [onBack]);
}
