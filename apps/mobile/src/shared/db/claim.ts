/** On a phone only one copy of the app runs, so there is never a wait. */
export async function claimDatabase(_onWait: () => void) {}

export const retryOpening = (openAgain: () => unknown) => openAgain();
