import { z } from 'zod';
import { bankFeed } from './bank-feed';
import { numberByLastMark } from './reading';

const rate = z.coerce.string().transform(numberByLastMark);
const rowSchema = z.object({ AlfaKod: z.string().catch(''), DovizAlis: rate, DovizSatis: rate });
const replySchema = z.object({
  d: z.object({ Data: z.object({ DovizKurlari: rowSchema.array() }) }),
});

const ONLINE_BANKING = '8';

export const akbank = bankFeed({
  bank: 'akbank',
  url: 'https://www.akbank.com/_layouts/15/Akbank/CalcTools/Ajax.aspx/GetDovizKurlari',
  json: { kurTuru: ONLINE_BANKING },
  codes: { gold: 'XAU', silver: 'XAG' },
  rowsOf: (text) =>
    replySchema.parse(JSON.parse(text)).d.Data.DovizKurlari.map((row) => ({
      code: row.AlfaKod,
      bid: row.DovizAlis,
      ask: row.DovizSatis,
    })),
});
