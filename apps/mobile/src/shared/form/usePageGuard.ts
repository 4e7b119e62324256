/** On a phone every way out of a screen goes through its navigation. */
export function usePageGuard(_isUnsaved: () => boolean, _mayLeave: () => Promise<boolean>) {}
