import { onDemand } from '../../lib';

// Reading each part starts its libraries, so the first sheet need not.
const { component, load } = onDemand(async () => ({ ...(await import('./parts')) }));

export const ScrubArea = component('ScrubArea');
export const SheetPanel = component('SheetPanel');
export const loadGestures = load;
