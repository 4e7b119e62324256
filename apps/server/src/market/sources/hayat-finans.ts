import { z } from 'zod';
import { bankFeed } from './bank-feed';

const replySchema = z.object({
  isSuccessful: z.literal(true),
  data: z.array(
    z.object({ currencyShortCode: z.string(), currencyBid: z.number(), currencyAsk: z.number() })
  ),
});

export const hayatFinans = bankFeed({
  bank: 'hayat-finans',
  url: 'https://hayatfinans.com.tr/api/integration/fxrate',
  headers: { accept: 'application/json' },
  codes: { gold: 'ALT (gr)' },
  rowsOf: (text) =>
    replySchema.parse(JSON.parse(text)).data.map((row) => ({
      code: row.currencyShortCode,
      bid: row.currencyBid,
      ask: row.currencyAsk,
    })),
});
