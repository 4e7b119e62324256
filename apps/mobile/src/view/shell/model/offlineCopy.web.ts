import { delay, noop } from 'es-toolkit';

const HANDOVER_MS = 3000;

/**
 * A new release is fetched in the background. If one is waiting, this gives the step that moves to
 * it, which is taken before any screen is drawn and so never interrupts a form.
 */
export async function keepOfflineCopy() {
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (__DEV__ || !workers) return undefined;
  workers.register('/service-worker.js').catch(noop);

  const waiting = (await workers.getRegistration().catch(() => undefined))?.waiting;
  if (!waiting || !workers.controller) return undefined;
  return () => {
    // A browser may put the handover off, and by then a form could be open.
    const signal = AbortSignal.timeout(HANDOVER_MS);
    workers.addEventListener('controllerchange', () => location.reload(), { signal });
    waiting.postMessage({ type: 'SKIP_WAITING' });
    return delay(HANDOVER_MS);
  };
}
