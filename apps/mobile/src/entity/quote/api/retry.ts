// The server leaves a failed source alone for a while, unless the user has asked to try again.
let underWay = 0;

export const retryParams = () => ({ retry: underWay > 0 || undefined });

export function asRetry<Result>(ask: () => Promise<Result>) {
  underWay += 1;
  return ask().finally(() => (underWay -= 1));
}
