/** A phone app is its own offline copy, and its store brings the updates. */
export const keepOfflineCopy = async (): Promise<(() => Promise<void>) | undefined> => undefined;
