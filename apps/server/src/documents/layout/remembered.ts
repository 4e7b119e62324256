// A document repeats its words, and several steps ask the same of each. Answers last one reading.
import { memoize } from 'es-toolkit';

const caches: { clear(): void }[] = [];
let depth = 0;

export function remembered<Answer>(ask: (text: string) => Answer) {
  const recall = memoize(ask);
  caches.push(recall.cache);
  return (text: string): Answer => (depth > 0 ? recall(text) : ask(text));
}

/** Nothing of the document is kept once `read` returns. */
export function remembering<Result>(read: () => Result) {
  depth += 1;
  try {
    return read();
  } finally {
    depth -= 1;
    if (depth === 0) for (const cache of caches) cache.clear();
  }
}
