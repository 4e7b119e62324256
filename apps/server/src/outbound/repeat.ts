/** Starts a task now and at every interval. The returned stop waits for those under way. */
export function repeat(
  everyMs: number,
  task: () => Promise<unknown>,
  onError: (error: unknown) => void
) {
  const underWay = new Set<Promise<unknown>>();
  function start() {
    const run = task()
      .catch(onError)
      .finally(() => underWay.delete(run));
    underWay.add(run);
  }
  start();
  const timer = setInterval(start, everyMs);
  return async () => {
    clearInterval(timer);
    await Promise.all(underWay);
  };
}
