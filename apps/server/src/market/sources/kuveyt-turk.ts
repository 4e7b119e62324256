import { z } from 'zod';
import { bankFeed } from './bank-feed';

const SITE = 'https://www.kuveytturk.com.tr';
const replySchema = z.array(
  z.object({ CurrencyCode: z.string(), BuyRate: z.number(), SellRate: z.number() })
);

/** The route is an id from the bank's own page, and changes now and then. */
export const kuveytTurk = (route = 'C24AD4C0FDA76C73081889B634A8C039') =>
  bankFeed({
    bank: 'kuveyt-turk',
    url: `${SITE}/ck0d84?${route}`,
    headers: {
      accept: 'application/json',
      referer: `${SITE}/hesaplama-araclari/doviz-cevirici`,
      'x-bone-language': 'TR',
      'x-requested-with': 'XMLHttpRequest',
    },
    codes: { gold: 'ALT (gr)', silver: 'GMS (gr)' },
    rowsOf: (text) =>
      replySchema
        .parse(JSON.parse(text))
        .map((row) => ({ code: row.CurrencyCode, bid: row.BuyRate, ask: row.SellRate })),
  });
