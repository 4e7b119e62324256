import type { Notifier } from './types';

/** A browser cannot schedule notifications. */
export const notifier: Notifier | undefined = undefined;
