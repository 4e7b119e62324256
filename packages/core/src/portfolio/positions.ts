import { Refusal, type Records } from '../record';
import type { Holding, Transaction } from './records';
import { replay, type Replay } from './replay';

export type PortfolioBook = Records<'Holding' | 'Transaction'>;

export interface Position extends Replay {
  holding: Holding;
}

// Records and lists keep their identity until they change, so identity is the cache key.
const replaysByList = new WeakMap<readonly Transaction[], ReadonlyMap<string, Replay>>();
const replayByFirst = new WeakMap<Transaction, { of: readonly Transaction[]; result: Replay }>();

function replayOnce(group: readonly [Transaction, ...Transaction[]]) {
  const known = replayByFirst.get(group[0]);
  if (known?.of.length === group.length && known.of.every((item, index) => item === group[index]))
    return known.result;
  const result = replay(group);
  replayByFirst.set(group[0], { of: group, result });
  return result;
}

function replaysOf(transactions: readonly Transaction[]) {
  const known = replaysByList.get(transactions);
  if (known) return known;
  const groups = new Map<string, [Transaction, ...Transaction[]]>();
  for (const transaction of transactions) {
    const group = groups.get(transaction.holdingId);
    if (group) group.push(transaction);
    else groups.set(transaction.holdingId, [transaction]);
  }
  const replays = new Map([...groups].map(([id, group]) => [id, replayOnce(group)]));
  replaysByList.set(transactions, replays);
  return replays;
}

/** Every holding that has transactions. Only those whose transactions changed are replayed. */
export function positionsOf(book: PortfolioBook): Position[] {
  const replays = replaysOf(book.Transaction);
  return book.Holding.flatMap((holding) => {
    const replayed = replays.get(holding.id);
    return replayed ? { ...replayed, holding } : [];
  });
}

/** A holding that a sync left oversold can still be changed, as long as it gets no worse. */
export function assertNoOversell(before: PortfolioBook, after: PortfolioBook) {
  if (before.Transaction === after.Transaction) return;
  const earlier = replaysOf(before.Transaction);
  for (const [id, { oversold }] of replaysOf(after.Transaction))
    if (oversold > (earlier.get(id)?.oversold ?? 0n)) throw new Refusal('oversell');
}
