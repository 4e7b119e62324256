// A card's figures in lira once its dollar and euro balances are counted.
import { sumBy } from 'es-toolkit';
import { Big, toKurus, toLira, type Kurus } from '../money';
import type { ForeignCurrency } from './account';
import { principalOf } from './billing';
import { limitUsed, type CardLedger } from './ledger';

/** Lira per unit. A rate that is not known is left out. */
export type CardRates = Partial<Record<ForeignCurrency, Big.BigSource | null>>;

const restructuredLeft = ({ spends, billing, openStatement }: CardLedger) =>
  sumBy(
    spends.filter(({ kind }) => kind === 'restructuring').flatMap(billing.chargesOf),
    (charge) =>
      charge.period >= openStatement.period && charge.part !== 'reversal' ? principalOf(charge) : 0
  );

export function cardTotals(ledger: CardLedger, rates: CardRates) {
  function inLira({ currency }: CardLedger, cents: Kurus) {
    const rate = currency && rates[currency];
    return rate ? toKurus(new Big(toLira(cents)).times(rate)) : 0;
  }
  const { foreign, alsoOnLimit } = ledger;
  const available =
    ledger.available - sumBy(alsoOnLimit, (balance) => inLira(balance, limitUsed(balance)));
  const restructured = available < 0 ? sumBy([ledger, ...alsoOnLimit], restructuredLeft) : 0;
  return {
    totalOwed: ledger.totalOwed + sumBy(foreign, (balance) => inLira(balance, balance.totalOwed)),
    available,
    /** Restructured debt takes up the limit, but is no breach of it. */
    overLimit: Math.max(0, -available - restructured),
    /** The balances that `totalOwed` leaves out for want of a rate. */
    unpriced: foreign.filter(
      ({ currency, totalOwed }) => currency && !rates[currency] && totalOwed > 0
    ),
  };
}
