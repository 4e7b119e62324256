import { delay, noop } from 'es-toolkit';

const HANDOVER_MS = 3000;

/**
 * A new release is fetched in the background and takes over at the next launch, before any screen
 * is drawn, so it never interrupts a form.
 */
export async function keepOfflineCopy() {
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (__DEV__ || !workers) return;
  workers.register('/service-worker.js').catch(noop);

  const registration = await workers.getRegistration().catch(() => undefined);
  if (!registration?.waiting || !workers.controller) return;
  workers.addEventListener('controllerchange', () => location.reload());
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  await delay(HANDOVER_MS);
}
