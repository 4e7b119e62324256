import { union, uniq } from 'es-toolkit';
import type { Currency } from '../money';
import { Refusal, type Records } from '../record';
import { holdingRulesOf, unitCurrencyOf, type HoldingRules } from './holding-kinds';
import type { Holding, Transaction } from './records';
import { replay, type Replay } from './replay';

export type PortfolioBook = Records<'Holding' | 'Transaction'>;

interface LinkedReplay extends Replay {
  /** The holdings that transfers join to this one, itself included. All share one list. */
  linked: readonly string[];
}

export interface Position extends LinkedReplay {
  holding: Holding;
  rules: HoldingRules;
  /** The currency of its price. */
  currency: Currency;
}

type Group = [Transaction, ...Transaction[]];
type Replays = ReadonlyMap<string, LinkedReplay>;

// Records and lists keep their identity until they change, so identity is the cache key.
const replaysByList = new WeakMap<readonly Transaction[], Replays>();
const replaysByFirst = new WeakMap<Transaction, { of: Group; result: Replays }>();

function replayOnce(group: Group) {
  const known = replaysByFirst.get(group[0]);
  if (known?.of.length === group.length && known.of.every((item, index) => item === group[index]))
    return known.result;
  const replays = [...replay(group)];
  const linked = replays.map(([id]) => id);
  const result = new Map(replays.map(([id, replayed]) => [id, { ...replayed, linked }]));
  replaysByFirst.set(group[0], { of: group, result });
  return result;
}

/** Transactions by holding, with the holdings that a transfer joins kept together. */
function linkedGroups(transactions: readonly Transaction[]) {
  const links = new Map<string, string[]>();
  for (const { holdingId, toHoldingId } of transactions) {
    if (!toHoldingId) continue;
    const joined = union(
      links.get(holdingId) ?? [holdingId],
      links.get(toHoldingId) ?? [toHoldingId]
    );
    for (const id of joined) links.set(id, joined);
  }
  const groups = new Map<string, Group>();
  for (const transaction of transactions) {
    const key = links.get(transaction.holdingId)?.[0] ?? transaction.holdingId;
    const group = groups.get(key);
    if (group) group.push(transaction);
    else groups.set(key, [transaction]);
  }
  return [...groups.values()];
}

function replaysOf(transactions: readonly Transaction[]) {
  const known = replaysByList.get(transactions);
  if (known) return known;
  const replays = new Map(linkedGroups(transactions).flatMap((group) => [...replayOnce(group)]));
  replaysByList.set(transactions, replays);
  return replays;
}

/** Does now what `positionsOf` would do for this list on its first call. */
export const replayAhead = (transactions: readonly Transaction[]) => void replaysOf(transactions);

/** Every holding that has transactions. Only those whose transactions changed are replayed. */
export function positionsOf(book: PortfolioBook): Position[] {
  const replays = replaysOf(book.Transaction);
  return book.Holding.flatMap((holding) => {
    const replayed = replays.get(holding.id);
    if (!replayed) return [];
    const [rules, currency] = [holdingRulesOf(holding), unitCurrencyOf(holding)];
    return { ...replayed, holding, rules, currency };
  });
}

export const holdingsNamedBy = ({ holdingId, toHoldingId }: Transaction) =>
  toHoldingId ? [holdingId, toHoldingId] : [holdingId];

/** The transactions of these holdings and of all that transfers join to them. */
export const linkedTransactions = (positions: readonly Position[], holdingIds: readonly string[]) =>
  uniq(
    positions
      .filter(({ linked }) => linked.some((id) => holdingIds.includes(id)))
      .flatMap(({ steps }) => steps.map(({ transaction }) => transaction))
  );

/** What would come of these transactions, each in place of any that has its id. */
export function replayWith(positions: readonly Position[], drafts: readonly Transaction[]) {
  const kept = linkedTransactions(positions, drafts.flatMap(holdingsNamedBy)).filter(
    ({ id }) => !drafts.some((draft) => draft.id === id)
  );
  return replay([...kept, ...drafts]);
}

/** A holding that a sync left oversold can still be changed, as long as it gets no worse. */
export function assertNoOversell(before: PortfolioBook, after: PortfolioBook) {
  if (before.Transaction === after.Transaction) return;
  const earlier = replaysOf(before.Transaction);
  for (const [id, { oversold }] of replaysOf(after.Transaction))
    if (oversold > (earlier.get(id)?.oversold ?? 0n)) throw new Refusal('oversell');
}
