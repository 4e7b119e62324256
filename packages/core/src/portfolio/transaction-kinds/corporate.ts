// What a company or a fund does to those who hold it.
import { z } from 'zod';
import { decimalField } from '../../form';
import { Big, NOTHING, parseFixed, subtractAmounts, toDecimal, type Fixed } from '../../money';
import type { TransactionTerms } from '../records';
import { atDayRates, feeOf, grossOf, ratedFields, type TransactionRules } from './rules';

const ratioField = () => decimalField({ max: 100_000, decimals: 7 });
const SPLIT = { side: 'split', currency: 'TRY' } as const;

export const afterSplit = (quantity: Fixed, { factor = '1', divisor = '1' }: TransactionTerms) =>
  (quantity * parseFixed(factor)) / parseFixed(divisor);

export const dividend: TransactionRules = {
  flow: 'out',
  price: 'none',
  // It may be paid after the last share was sold.
  needs: 'heldOnce',
  fields: () =>
    ratedFields()
      .extend({ price: decimalField({ decimals: 2 }) })
      .transform(({ price, ...rates }) => ({ ...rates, side: 'dividend' as const, total: price })),
  apply(transaction, ledger) {
    const income = atDayRates(grossOf(transaction) - feeOf(transaction), transaction);
    ledger.record(transaction, income, income);
  },
};

export const split: TransactionRules = {
  flow: 'none',
  price: 'none',
  needs: 'heldOvernight',
  family: 'splitting',
  fields: () =>
    z
      .object({ divisor: ratioField(), factor: ratioField() })
      .transform((ratio) => ({ ...SPLIT, ...ratio })),
  apply(transaction, ledger) {
    const held = ledger.quantity;
    const limit = transaction.appliesTo ? parseFixed(transaction.appliesTo) : held;
    const covered = limit < held ? limit : held;
    ledger.recount(held - covered + afterSplit(covered, transaction));
    ledger.splits.push(transaction);
    // A reverse split can round a speck down to nothing, and its cost is then lost.
    if (ledger.quantity !== 0n) return ledger.record(transaction);
    ledger.record(transaction, NOTHING, subtractAmounts(NOTHING, ledger.release(0n)));
  },
};

/** A split that only adds shares, typed as the percentage announced. */
export const bonus: TransactionRules = {
  ...split,
  fields: () =>
    z.object({ bonusPercent: ratioField() }).transform(({ bonusPercent }) => ({
      ...SPLIT,
      factor: toDecimal(new Big(bonusPercent).times('0.01').plus(1)),
    })),
};
