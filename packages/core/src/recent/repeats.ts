import type { Card, CardSpend } from '../card';
import { holdingRulesOf, type PortfolioBook } from '../portfolio';
import type { Records } from '../record';
import { isLater, isTypedPurchase, latestOf, wordingOf } from './typed';

const REPEATS_OFFERED = 3;

type CardBook = Records<'Card' | 'CardSpend'>;

const byId = <Record extends { id: string }>(records: readonly Record[]) =>
  new Map(records.map((record) => [record.id, record]));

/** The card of the last purchase typed, else the one used last, else the one added last. */
export function lastUsedCard(book: CardBook) {
  const cards = byId(book.Card);
  const spends = book.CardSpend.filter(({ cardId }) => cards.has(cardId));
  const last = latestOf(spends.filter(isTypedPurchase)) ?? latestOf(spends);
  const newest = () => latestOf(book.Card.map((card) => ({ ...card, date: card.addedOn })));
  return cards.get(last?.cardId ?? newest()?.id ?? '');
}

/** What is bought in instalments or abroad is seldom bought again. */
const isEveryday = (spend: CardSpend) =>
  isTypedPurchase(spend) && spend.instalments === 1 && !spend.currency && spend.description !== '';

/** Years of spending hold few descriptions, so only the latest of each is sorted. */
function latestOfEach(spends: readonly CardSpend[]) {
  const latest = new Map<string, CardSpend>();
  for (const spend of spends) {
    const known = latest.get(spend.description);
    if (!known || isLater(spend, known)) latest.set(spend.description, spend);
  }
  return [...latest.values()];
}

function spendsToRepeat(book: CardBook, count: number) {
  const cards = byId(book.Card);
  const latestFirst = book.Card.flatMap(({ id }) =>
    latestOfEach(book.CardSpend.filter((spend) => spend.cardId === id && isEveryday(spend)))
  ).sort((a, b) => (isLater(a, b) ? -1 : 1));
  const repeats = new Map<string, { card: Card; description: string }>();
  for (const { cardId, description } of latestFirst) {
    if (repeats.size === count) break;
    const [card, key] = [cards.get(cardId), `${cardId}/${wordingOf(description)}`];
    if (card && !repeats.has(key)) repeats.set(key, { card, description });
  }
  return [...repeats.values()];
}

/** Lira put aside and deposits have no price, so there is nothing to buy again. */
function purchaseToRepeat(book: PortfolioBook) {
  const priced = byId(book.Holding.filter((held) => holdingRulesOf(held).pricing === 'quote'));
  const last = latestOf(
    book.Transaction.filter(
      ({ side, holdingId, importBatchId }) =>
        side === 'buy' && !importBatchId && priced.has(holdingId)
    )
  );
  const holding = last && priced.get(last.holdingId);
  return holding && last.quantity ? { holding, quantity: last.quantity } : undefined;
}

/** The latest spends that differ in description or card, and the last purchase of a holding. */
export function entriesToRepeat(book: CardBook & PortfolioBook) {
  const purchase = purchaseToRepeat(book);
  return { spends: spendsToRepeat(book, REPEATS_OFFERED - (purchase ? 1 : 0)), purchase };
}

export type PurchaseToRepeat = NonNullable<ReturnType<typeof purchaseToRepeat>>;
