import { z } from 'zod';
import { turkishNumber } from '../../outbound';
import { bankFeed } from './bank-feed';

const rowSchema = z.object({
  CurrencyCode: z.string(),
  BuyPrice: z.string(),
  SellPrice: z.string(),
  Date: z.string(),
});
const replySchema = z.object({ GetExchangeRatesResult: z.object({ Data: rowSchema.array() }) });

export const turkiyeFinans = bankFeed({
  bank: 'turkiye-finans',
  url: 'https://www.turkiyefinans.com.tr/_vti_bin/TurkiyeFinansServices/FrontEndService.svc/GetExchangeRates',
  headers: { accept: 'application/json' },
  // Its XAU and XAG are ounces in dollars.
  codes: { gold: 'YAU', silver: 'YAG' },
  rowsOf: (text) =>
    replySchema.parse(JSON.parse(text)).GetExchangeRatesResult.Data.map((row) => ({
      code: row.CurrencyCode,
      bid: turkishNumber(row.BuyPrice),
      ask: turkishNumber(row.SellPrice),
      asOf: Number(/\d+/.exec(row.Date)?.[0]),
    })),
});
