import type { seededHistory } from './seeded-history';

/**
 * A history of lira buys and sells as a journal for ledger and hledger. Valued at its prices,
 * `assets:holdings` is the portfolio's value and `assets` as a whole is its total profit.
 */
export function ledgerJournal({ trades, bids, today }: ReturnType<typeof seededHistory>) {
  const commodity = (instrumentId: string) => instrumentId.replace(/^\w+:/, '').toUpperCase();
  const postings = trades.map(({ holding, terms }) => {
    const units = `${terms.side === 'sell' ? '-' : ''}${terms.quantity}`;
    return [
      `${terms.date} ${terms.side}`,
      `  assets:holdings  ${units} ${commodity(holding.instrumentId)} @ ${terms.unitPrice} TRY`,
      ...(terms.fee ? [`  expenses:fees  ${terms.fee} TRY`] : []),
      '  assets:cash\n',
    ].join('\n');
  });
  const prices = Object.entries(bids).map(([id, bid]) => `P ${today} ${commodity(id)} ${bid} TRY`);
  return ['commodity TRY\n  format 1000.00 TRY\n', ...postings, ...prices, ''].join('\n');
}
