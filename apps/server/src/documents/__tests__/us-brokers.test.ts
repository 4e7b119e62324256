// Constructed trades under the headings that foreign brokers export.
import { expect, test } from 'vitest';
import { readCsv } from './support';

test.each([
  ['TradePrice,Proceeds,IBCommission,NetCash', '50.5,-202,-1.25,-203.25'],
  ['TradePrice,TradeMoney,IBCommission,IBCommissionCurrency', '50.5,202,-1.25,USD'],
  ['ClosePrice,TradePrice,Taxes,IBCommission,FifoPnlRealized', '51.75,50.5,-0.25,-1,0'],
  ['T. Price,C. Price,Proceeds,Comm/Fee,Basis', '50.5,51.75,-202,-1.25,203.25'],
  ['Price,Fees & Comm,Amount', '$50.50,$1.25,-$203.25'],
  ['Price,Commission,Reg Fee,Amount,Net Cash Balance', '50.5,1,0.25,-203.25,900'],
  ['Price / share,Currency conversion fee,Total', '50.5,1.25,203.25'],
  ['Price,Transaction costs,Total', '50.5,-1.25,-203.25'],
  ['Price,Charges,Stamp duty,Net Proceeds', '50.5,1,0.25,-203.25'],
])('the fee is read under %s', async (headings, cells) => {
  const { rows, warnings } = await readCsv(
    `Currency,Symbol,TradeDate,Buy/Sell,Quantity,${headings}\nUSD,ABC,2026-03-17,BUY,4,${cells}\n`
  );
  expect(rows).toMatchObject([{ quantity: 4, unitPrice: 50.5, fee: 1.25, currency: 'USD' }]);
  expect(warnings).toEqual([]);
});
