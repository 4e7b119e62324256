import { groupBy, sumBy } from 'es-toolkit';
import type { Instrument } from '../api';
import type { ValuedAsset } from '../asset';
import {
  DEBT_KINDS,
  isOutgoing,
  liraTotalOf,
  type DebtKind,
  type DebtOverview,
  type Hundredths,
  type Sum,
} from '../debt';
import { instrumentOf } from '../market';
import {
  Big,
  perCurrency,
  toDecimal,
  toKurus,
  toLira,
  type Currency,
  type Decimal,
} from '../money';
import type { Valuation } from '../portfolio';

export const HOLDING_CLASSES = ['metals', 'securities', 'money'] as const;
export type HoldingClass = (typeof HOLDING_CLASSES)[number];

const CLASS_OF_KIND: Record<Instrument['kind'], HoldingClass> = {
  metal: 'metals',
  bazaar: 'metals',
  stock: 'securities',
  fund: 'securities',
  currency: 'money',
};

export const holdingClassOf = ({ holding }: { holding: { instrumentId: string } }) =>
  CLASS_OF_KIND[instrumentOf(holding.instrumentId).kind];

type Subject =
  | { of: 'holdings'; kind: HoldingClass }
  | { of: 'asset'; valued: ValuedAsset }
  | { of: 'debts' | 'lent'; kind: DebtKind; sums: Sum[] };

/** In hundredths of the currency asked for. */
export type WorthPart = Subject & { amount: Hundredths };

type LiraPart = Subject & { lira: Big.BigSource };

interface Belongings {
  valuation: Pick<Valuation, 'groups' | 'rates' | 'unpriced'>;
  assets: readonly ValuedAsset[];
  debts: DebtOverview;
}

function holdingParts({ groups }: Belongings['valuation']): LiraPart[] {
  const priced = groups.flatMap(({ holdings: [first], figures }) =>
    first && figures.TRY.value !== null
      ? [{ kind: holdingClassOf(first), value: figures.TRY.value }]
      : []
  );
  const byClass = groupBy(priced, ({ kind }) => kind);
  return HOLDING_CLASSES.filter((kind) => kind in byClass).map((kind) => ({
    of: 'holdings',
    kind,
    lira: byClass[kind].reduce((sum, { value }) => sum.plus(value), new Big(0)),
  }));
}

const debtParts = (of: 'debts' | 'lent', { balances, quotes }: DebtOverview): LiraPart[] =>
  DEBT_KINDS.flatMap((kind) => {
    const sums = balances[kind].filter(
      (sum) => sum.amount > 0 && isOutgoing(sum) === (of === 'debts')
    );
    const { total, unpriced } = liraTotalOf(sums, quotes);
    return sums.length > unpriced.length ? [{ of, kind, sums, lira: toLira(total) }] : [];
  });

/** Rounds the running total and not each part, so that the parts add up to the rounded whole. */
function sideIn(liraParts: readonly LiraPart[], liraPerUnit: Decimal) {
  let exact = new Big(0);
  let rounded = 0;
  const parts = liraParts.map(({ lira, ...subject }): WorthPart => {
    exact = exact.plus(lira);
    const amount = toKurus(exact.div(liraPerUnit)) - rounded;
    rounded += amount;
    return { ...subject, amount };
  });
  return { parts, total: sumBy(parts, ({ amount }) => amount) };
}

/** Portfolio + other assets + what people owe the user − total owed. */
export function netWorthOf({ valuation, assets, debts }: Belongings) {
  const had: LiraPart[] = [
    ...holdingParts(valuation),
    ...assets.map((valued) => ({ of: 'asset' as const, valued, lira: toLira(valued.value) })),
    ...debtParts('lent', debts),
  ];
  const owed = debtParts('debts', debts);

  function sheetAt(liraPerUnit: Decimal) {
    const [have, owe] = [sideIn(had, liraPerUnit), sideIn(owed, liraPerUnit)];
    return { have, owe, net: have.total - owe.total };
  }
  const lira = sheetAt('1');
  const sheetIn = (currency: Currency) => {
    const rate = valuation.rates[currency];
    return rate === null ? null : sheetAt(rate);
  };

  const gramPrice = debts.quotes.get('gram-gold')?.bid;
  const unpricedSums = [...debts.unpriced, ...debts.lent.unpriced];
  return {
    /** `null` in a currency whose rate is unknown. */
    sheets: { ...perCurrency(sheetIn), TRY: lira },
    goldGrams: gramPrice ? toDecimal(new Big(toLira(lira.net)).div(gramPrice), 1) : null,
    unpricedSums,
    /** Whether nothing is left out for want of a price. */
    isWhole: unpricedSums.length + valuation.unpriced.length === 0,
  };
}

export type NetWorth = ReturnType<typeof netWorthOf>;
export type WorthSheet = NetWorth['sheets']['TRY'];
