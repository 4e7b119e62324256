// Bonus issues, splits, dividends and rights issues that the server found, as questions for the user.
import { uniq } from 'es-toolkit';
import type { CorporateAction } from '../api';
import { daysBetween, type Day } from '../calendar';
import { Big, fixedToDecimal, ONE, toDecimal, type Decimal } from '../money';
import { put, repeatableId } from '../record';
import type { Step } from './ledger';
import { replayWith, type PortfolioBook, type Position } from './positions';
import { MAX_DISMISSED, type Holding, type TransactionTerms } from './records';
import { byReplayOrder, heldOvernight } from './replay';
import { isSameEvent } from './same-event';
import { afterSplit, countedOn, kindOf } from './transaction-kinds';
import { planTransactions } from './writes';

/** The server may move a capital increase this far once it has matched it to the price. */
const REDATING_DAYS = 15;
/** New shares come within about two weeks, and their issue may be dated by its registration. */
const NEW_SHARE_DAYS = 30;

export interface FoundAction {
  id: string;
  holding: Holding;
  action: CorporateAction;
  /** What recording it would write. */
  terms: TransactionTerms;
  heldBefore: Decimal;
  heldAfter: Decimal;
  /** False where only the user knows the amount: a rights issue, or a dividend given before tax. */
  certain: boolean;
  /** The holdings whose value and profit are false until it is answered. */
  distorts: readonly string[];
}

const actionIdOf = ({ kind, date }: CorporateAction) => `${kind}:${date}`;

function termsOf(action: CorporateAction, { currency }: Position, held: Decimal): TransactionTerms {
  const marks = { date: action.date, actionId: actionIdOf(action) };
  switch (action.kind) {
    case 'split': {
      const [factor, divisor] = [toDecimal(action.factor), toDecimal(action.divisor)];
      const isBonus = currency === 'TRY' && divisor === '1';
      return { ...marks, side: 'split', currency: 'TRY', factor, ...(!isBonus && { divisor }) };
    }
    case 'dividend': {
      const total = toDecimal(new Big(held).times(action.net ?? action.gross), 2);
      return { ...marks, side: 'dividend', currency, total };
    }
    case 'rights': {
      const quantity = toDecimal(new Big(held).times(action.ratio).round(0, Big.roundDown));
      // New shares are nearly always offered at their nominal one lira.
      return { date: action.date, side: 'buy', currency, quantity, unitPrice: '1' };
    }
  }
}

function isDismissed({ dismissedActions = [] }: Holding, action: CorporateAction) {
  const leeway = action.kind === 'dividend' ? 0 : REDATING_DAYS;
  return dismissedActions.some((id) => {
    const [kind, date = ''] = id.split(':');
    return kind === action.kind && Math.abs(daysBetween(date, action.date)) <= leeway;
  });
}

function isRecorded({ steps }: Position, terms: TransactionTerms) {
  const held = heldOvernight(steps, terms.date);
  const newShares = afterSplit(held, terms) - held;
  const isNear = ({ date }: TransactionTerms) =>
    Math.abs(daysBetween(terms.date, date)) <= NEW_SHARE_DAYS;
  const usesRights = ({ transaction: one }: Step) =>
    one.side === 'buy' &&
    (one.quantity === terms.quantity || one.unitPrice === terms.unitPrice) &&
    isNear(one);
  // Some enter a bonus issue as a gift of the new shares, without the fraction.
  const cameAsGift = ({ transaction: one, change }: Step) =>
    newShares >= ONE &&
    (change - newShares) / ONE === 0n &&
    ['gift', 'freeGift'].includes(kindOf(one)) &&
    isNear(one);
  return steps.some((step) =>
    terms.actionId ? isSameEvent(step.transaction, terms) || cameAsGift(step) : usesRights(step)
  );
}

/** The holding, and each that its units have moved on to from that day. */
function holdersSince({ holding, linked }: Position, day: Day, positions: readonly Position[]) {
  const transfers = positions
    .filter((other) => other.linked === linked)
    .flatMap(({ steps }) => steps.map(({ transaction }) => transaction))
    .filter(({ toHoldingId, date }) => toHoldingId && date >= day)
    .sort(byReplayOrder);
  const holders = new Set([holding.id]);
  for (const { holdingId, toHoldingId = holdingId } of transfers)
    if (holders.has(holdingId)) holders.add(toHoldingId);
  return [...holders];
}

/**
 * The actions that fell while a position held shares and that the user has not answered, oldest
 * first. Each counts the shares that the unanswered splits before it would give.
 */
export function unansweredActions(
  position: Position,
  actions: readonly CorporateAction[],
  { positions, today }: { positions: readonly Position[]; today: Day }
): FoundAction[] {
  const { holding, steps } = position;
  const since = steps[0] ? countedOn(steps[0].transaction) : today;
  const open = actions.filter(
    (action) =>
      action.date > since &&
      action.date <= today &&
      !isDismissed(holding, action) &&
      !isRecorded(position, termsOf(action, position, '0'))
  );
  const splits = open
    .filter(({ kind }) => kind === 'split')
    .map((action) => ({
      ...termsOf(action, position, '0'),
      ...{ id: actionIdOf(action), holdingId: holding.id, entryOrder: 0, updatedAt: '' },
    }));
  const completed = splits.length > 0 ? replayWith(positions, splits).get(holding.id) : position;

  return open.flatMap((action) => {
    const held = heldOvernight(completed?.steps ?? [], action.date);
    const heldBefore = fixedToDecimal(held);
    const terms = termsOf(action, position, heldBefore);
    if (held <= 0n || [terms.total, terms.quantity].includes('0') || isRecorded(position, terms))
      return [];
    return {
      id: repeatableId('Action', holding.id, actionIdOf(action)),
      holding,
      action,
      terms,
      heldBefore,
      heldAfter: toDecimal(fixedToDecimal(afterSplit(held, terms))),
      certain: action.kind === 'split' || (action.kind === 'dividend' && action.net !== undefined),
      distorts: action.kind === 'split' ? holdersSince(position, action.date, positions) : [],
    };
  });
}

/** The unanswered splits that make the figures of any of these holdings false. */
export const splitsDistorting = (
  holdings: readonly { holding: Holding }[],
  found: readonly FoundAction[]
) => found.filter(({ distorts }) => holdings.some(({ holding }) => distorts.includes(holding.id)));

/** Each has the same id on every device, so two that both record it record it once. */
export const planActions = (book: PortfolioBook, found: readonly FoundAction[], now: number) =>
  planTransactions(book, found, now);

export const planActionDismissal = (found: readonly FoundAction[]) =>
  uniq(found.map(({ holding }) => holding)).map((holding) => {
    const ids = found.flatMap((one) => (one.holding === holding ? actionIdOf(one.action) : []));
    const dismissedActions = [...(holding.dismissedActions ?? []), ...ids].slice(-MAX_DISMISSED);
    return put('Holding', { ...holding, dismissedActions });
  });
