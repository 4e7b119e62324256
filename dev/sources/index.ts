export { simulatedSources } from './hosts';
export { simulatedPrice } from './model';
export { pricesReady, storePreviousCloses } from './warm-up';
