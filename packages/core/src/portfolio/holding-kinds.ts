// What each kind of holding is: what it holds, how it is priced and what can happen to it.
import type { Instrument } from '../api';
import { instrumentOf, isUsStock, LIRA, type Metal } from '../market';
import { CURRENCIES, type Currency } from '../money';
import type { HoldingType, TransactionKind } from './names';
import type { HoldingKey } from './records';

/** Lira is stored as cash, but it has no price and cannot gain. */
export type HoldingKind = HoldingType | 'lira';

export interface HoldingRules {
  holds: (instrument: Instrument) => boolean;
  /** By a market quote, at face value, or at face value plus the interest earned so far. */
  pricing: 'quote' | 'face' | 'accrual';
  /** How one usually begins. */
  opening: TransactionKind;
  /** What can be added to one. */
  transactions: readonly TransactionKind[];
  /** Each one is a holding of its own, even at the same place. */
  separate?: boolean;
  /** Valued at its bank's own quote for this metal. */
  accountMetal?: Metal;
  /** Banks collect the exchange tax on a purchase. */
  exchangeTax?: boolean;
  /** Tax is withheld from the gain of a sale. */
  withholding?: boolean;
  /** Its bonus issues, splits and dividends are looked up. */
  corporateActions?: boolean;
}

const metal = {
  pricing: 'quote',
  opening: 'buy',
  transactions: ['buy', 'sell', 'owned', 'gift', 'giveaway', 'transfer'],
} as const;

const security = {
  ...metal,
  transactions: [...metal.transactions, 'dividend', 'bonus', 'split'],
} as const;

const account = (accountMetal: Metal): HoldingRules => ({
  ...metal,
  holds: ({ id }) => id === `gram-${accountMetal}`,
  accountMetal,
  exchangeTax: true,
});

const currencyNamed = (symbol: string) => CURRENCIES.find((currency) => currency === symbol);

export const HOLDING_RULES: Record<HoldingKind, HoldingRules> = {
  'gold-physical': {
    ...metal,
    holds: ({ id, kind }) => kind === 'bazaar' || id === 'gram-gold' || id === 'ounce-gold',
  },
  'gold-digital': account('gold'),
  'silver-physical': { ...metal, holds: ({ id }) => id === 'gram-silver' || id === 'ounce-silver' },
  'silver-digital': account('silver'),
  stock: {
    ...security,
    holds: ({ id, kind }) => kind === 'stock' && !isUsStock(id),
    corporateActions: true,
  },
  'us-stock': { ...security, holds: ({ id }) => isUsStock(id), corporateActions: true },
  fund: { ...security, holds: ({ kind }) => kind === 'fund', withholding: true },
  deposit: {
    holds: ({ kind, symbol }) => kind === 'currency' && currencyNamed(symbol) !== undefined,
    pricing: 'accrual',
    opening: 'open',
    transactions: ['renew', 'close'],
    separate: true,
  },
  cash: { ...metal, holds: ({ kind }) => kind === 'currency', exchangeTax: true },
  lira: {
    holds: ({ id }) => id === LIRA.id,
    pricing: 'face',
    opening: 'buy',
    transactions: ['buy', 'sell', 'transfer'],
  },
};

type Held = Pick<HoldingKey, 'type' | 'instrumentId'>;

export const holdingKindOf = ({ type, instrumentId }: Held): HoldingKind =>
  type === 'cash' && instrumentId === LIRA.id ? 'lira' : type;

export const holdingRulesOf = (holding: Held) => HOLDING_RULES[holdingKindOf(holding)];

/** It has a market price, and with it a chart, an average cost and a price to set by hand. */
export const isQuoted = (holding: Held) => holdingRulesOf(holding).pricing === 'quote';

/** Only what can gain counts in a percentage or a return. */
export const isInvested = (holding: Held) => holdingRulesOf(holding).pricing !== 'face';

/** Ounces and US stocks are quoted in dollars, and everything else in lira. */
export const priceCurrencyOf = (instrumentId: string): Currency =>
  currencyNamed(instrumentOf(instrumentId).currency) ?? 'TRY';

/** The currency of a holding's unit price. Money with no quote counts in its own. */
export const unitCurrencyOf = (holding: Held): Currency =>
  (!isQuoted(holding) && currencyNamed(instrumentOf(holding.instrumentId).symbol)) ||
  priceCurrencyOf(holding.instrumentId);
