import { sortBy, sumBy } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import type { Day } from '../calendar';
import type { Kurus } from '../money';
import { foldText } from '../text';
import {
  cardAccount,
  FOREIGN_CURRENCIES,
  hasRecords,
  type CardAccount,
  type CardBook,
} from './account';
import { arrearsOf, type Arrears } from './arrears';
import { conversionsBetween, type Converting } from './conversions';
import { cutCalendar } from './cut-calendar';
import { cardDues, type CardDue } from './dues';
import { withStandingEstimates } from './paid-interest';
import type { Card, CardSpend } from './records';
import { billingOf } from './refunds';
import { drawStatements, type DatedAccount, type Statements } from './statements';

/** Everything that a card's records in one currency come to on a day. */
export interface CardLedger extends DatedAccount, Statements, Arrears, Converting {
  totalOwed: Kurus;
  dues: CardDue[];
  /** Stored estimates of interest that count for nothing, and are left out of `spends`. */
  lapsedEstimates: CardSpend[];
  /** Its own, or that of the card it draws on. */
  limit: Kurus;
  /** What the lira debt of all cards on the limit leaves of it. Negative when they are over it. */
  available: Kurus;
  /** The other cards on the same limit. */
  sharedWith: Card[];
  /** Every balance that draws on the limit, in any currency, but for this one. */
  alsoOnLimit: CardLedger[];
  /** The card's dollar and euro balances. */
  foreign: CardLedger[];
}

export const limitUsed = ({ closed, open, accumulated, credit }: Statements) =>
  closed + open + accumulated - credit;

/** One balance on its own. `cardLedgers` also relates it to the others. */
export function cardLedger(account: CardAccount, today: Day): CardLedger {
  const { card, currency, spends, payments, printed, printedInLira } = account;
  const calendar = cutCalendar(card, printed, printedInLira && cutCalendar(card, printedInLira));
  const billing = billingOf(spends, calendar);
  const dated = withStandingEstimates({
    card,
    currency,
    spends,
    payments,
    printed,
    printedInLira,
    today,
    calendar,
    billing,
  });
  const statements = drawStatements(dated);
  const balances = { ...dated, ...statements, ...arrearsOf(statements, today) };
  return {
    ...balances,
    totalOwed: Math.max(statements.closed, limitUsed(statements)),
    dues: cardDues(balances),
    limit: card.limit,
    available: card.limit - limitUsed(statements),
    sharedWith: [],
    alsoOnLimit: [],
    foreign: [],
    conversions: [],
  };
}

export const limitHolderId = (card: Card) => card.sharesLimitWith ?? card.id;

function withSharedLimit(ledger: CardLedger, all: readonly CardLedger[]): CardLedger {
  const holderId = limitHolderId(ledger.card);
  const sharing = all.filter(({ card }) => limitHolderId(card) === holderId);
  const others = sharing.filter((other) => other !== ledger);
  const { limit } = (sharing.find(({ card }) => card.id === holderId) ?? ledger).card;
  return {
    ...ledger,
    limit,
    available: limit - sumBy(sharing, limitUsed),
    sharedWith: others.map(({ card }) => card),
    alsoOnLimit: [...others, ...sharing.flatMap(({ foreign }) => foreign)],
  };
}

function withForeignBalances(book: CardBook, card: Card, today: Day): CardLedger {
  const inLira = cardAccount(book, card);
  const foreign = FOREIGN_CURRENCIES.map((code) => cardAccount(book, card, code)).filter(
    hasRecords
  );
  const conversions = conversionsBetween(inLira, foreign);
  const ledgerOf = (account: CardAccount) => ({ ...cardLedger(account, today), conversions });
  return {
    ...ledgerOf(inLira),
    foreign: foreign.map((account) => ledgerOf({ ...account, printedInLira: inLira.printed })),
  };
}

const ledgersOf = memoizeOne(
  (
    Card: CardBook['Card'],
    CardSpend: CardBook['CardSpend'],
    CardStatement: CardBook['CardStatement'],
    Payment: CardBook['Payment'],
    today: Day
  ) =>
    sortBy(Card, [(card) => foldText(card.name), 'id'])
      .map((card) => withForeignBalances({ Card, CardSpend, CardStatement, Payment }, card, today))
      .map((ledger, _, all) => withSharedLimit(ledger, all))
);

/** Every card's ledger, by name. Many screens ask after each change, so the last answer is kept. */
export const cardLedgers = (book: CardBook, today: Day) =>
  ledgersOf(book.Card, book.CardSpend, book.CardStatement, book.Payment, today);

/** A card's balance in a currency, which is empty until it has a record. */
export function balanceIn(ledger: CardLedger, currency: CardAccount['currency']) {
  const { card, today, foreign, printed: printedInLira } = ledger;
  return (
    [ledger, ...foreign].find((balance) => balance.currency === currency) ??
    cardLedger({ card, currency, spends: [], payments: [], printed: [], printedInLira }, today)
  );
}

/** The bank's mid-period figure beside the same figure computed for the same day. */
export function bankComparison(ledger: CardLedger) {
  const {
    bankCurrentDebt: bank,
    bankDebtAt: day,
    bankDebtKind: kind = 'currentDebt',
  } = ledger.card;
  if (bank === undefined || !day || ledger.currency) return undefined;
  const spends = ledger.spends.filter((spend) => spend.firstCut || spend.date <= day);
  const isOfThatDay = ledger.today === day && spends.length === ledger.spends.length;
  const { closed, open, credit, periodSpending } = isOfThatDay
    ? ledger
    : cardLedger({ ...ledger, spends }, day);
  const computed = kind === 'periodSpending' ? periodSpending : closed + open - credit;
  return { kind, day, bank, computed, difference: bank - computed };
}
