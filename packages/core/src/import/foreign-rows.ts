// What a card's document bills in dollars and euros.
import { partition } from 'es-toolkit';
import { FOREIGN_CURRENCIES, type ForeignCurrency } from '../card';
import type { CardRow, Reading } from '../document';
import { toKurus } from '../money';

export interface ListedCardRow extends CardRow {
  /** Absent for lira. */
  currency?: ForeignCurrency;
}

function whyUntaken(code: string, docType: Reading['docType']) {
  if (!FOREIGN_CURRENCIES.some((currency) => currency === code)) return 'otherCurrency';
  return docType === 'cardStatement' ? 'noBalance' : 'notBilled';
}

/**
 * Rows are taken only beside a statement's balance in their currency. Without one, the bank may
 * yet bill them in lira.
 */
export function foreignPartsOf({ docType, foreign = [] }: Pick<Reading, 'docType' | 'foreign'>) {
  const balances = (docType === 'cardStatement' ? FOREIGN_CURRENCIES : []).flatMap((currency) => {
    const balance = foreign.find((it) => it.currency === currency && !it.date);
    return balance ? { currency, debt: toKurus(balance.amount) } : [];
  });
  const billedIn = (code: string) => balances.find(({ currency }) => currency === code)?.currency;
  const [taken, untaken] = partition(
    foreign.filter(({ amount }) => amount !== 0),
    ({ currency }) => billedIn(currency) !== undefined
  );
  const rows = taken.flatMap(
    ({ amount, date, description = '', kind, currency }): ListedCardRow[] =>
      date
        ? [
            {
              date,
              description,
              amount: Math.abs(amount),
              kind: kind ?? (amount < 0 ? 'refund' : 'purchase'),
              currency: billedIn(currency),
            },
          ]
        : []
  );
  return {
    balances,
    rows,
    untaken: untaken.map((it) => ({ ...it, reason: whyUntaken(it.currency, docType) }) as const),
  };
}
