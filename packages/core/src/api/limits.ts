// How much one request may ask for.
export const MAX_BATCH_IDS = 500;
export const MAX_RATE_DATES = 100;
