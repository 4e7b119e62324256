// A card's figures in lira once its dollar and euro balances are counted.
import { sumBy } from 'es-toolkit';
import type { Quote } from '../api';
import { Big, toKurus, toLira, type Kurus } from '../money';
import { principalOf } from './billing';
import { limitUsed, type CardLedger } from './ledger';

/** The id of the instrument that a balance is kept in. */
export const unitOf = ({ currency }: CardLedger) => (currency ?? 'TRY').toLowerCase();

const restructuredLeft = ({ spends, billing, openStatement }: CardLedger) =>
  sumBy(
    spends.filter(({ kind }) => kind === 'restructuring').flatMap(billing.chargesOf),
    (charge) =>
      charge.period >= openStatement.period && charge.part !== 'reversal' ? principalOf(charge) : 0
  );

/** What is owed in another currency has to be bought, so it counts at the ask. */
export function cardTotals(ledger: CardLedger, quotes: ReadonlyMap<string, Pick<Quote, 'ask'>>) {
  const rateOf = (balance: CardLedger) => balance.currency && quotes.get(unitOf(balance))?.ask;
  const inLira = (balance: CardLedger, cents: Kurus) =>
    toKurus(new Big(toLira(cents)).times(rateOf(balance) ?? 0));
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
    unpriced: foreign.filter((balance) => balance.totalOwed > 0 && !rateOf(balance)),
  };
}
