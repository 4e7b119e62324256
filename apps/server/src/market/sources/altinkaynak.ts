import { z } from 'zod';
import { turkishNumber, type SourceRequest } from '../../outbound';
import { istanbulTime } from '../time';

const listSchema = z.array(
  z.object({ Kod: z.string(), Alis: z.string(), Satis: z.string(), GuncellenmeZamani: z.string() })
);

export async function readAltinkaynakList(request: SourceRequest, list: 'Gold' | 'Currency') {
  const text = await request(`https://static.altinkaynak.com/public/${list}`);
  return listSchema.parse(JSON.parse(text)).map((row) => ({
    code: row.Kod,
    bid: turkishNumber(row.Alis),
    ask: turkishNumber(row.Satis),
    asOf: istanbulTime(row.GuncellenmeZamani),
  }));
}
