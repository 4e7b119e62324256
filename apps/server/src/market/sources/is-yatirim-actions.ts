import { istanbulDay } from '@kesedar/core/calendar';
import { groupBy, sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { ActionSource, Announcement } from '../actions/announcement';
import { marketOf } from '../instruments';
import { withoutFloatNoise } from '../price';
import { askIsYatirim, IS_YATIRIM, isYatirimCode } from './is-yatirim';

/** Rights, bonus, both, and a dividend in shares. */
const CAPITAL_INCREASES = ['01', '02', '03', '09'];
const CASH_DIVIDENDS = ['04'];

/** Of a share's nominal price, one lira. */
const percent = z.number().min(0).max(1e7).catch(0);
const rowSchema = z.object({
  SHT_KODU: z.string().catch(''),
  // Year 1 stands for a date still to be set.
  SHHE_TARIH: z.number().positive().max(1e14).transform(istanbulDay).catch(''),
  SHHE_BDSZ_IK_ORAN: percent,
  SHHE_BDSZ_TM_ORAN: percent,
  SHHE_BDLI_ORAN: percent,
  SHHE_NAKIT_TM_ORAN: percent,
  SHHE_NAKIT_TM_ORAN_NET: percent,
});
type Row = z.infer<typeof rowSchema>;

function actionsOfDay(day: string, rows: Row[]) {
  const perShare = (kinds: string[], percentOf: (row: Row) => number) =>
    withoutFloatNoise(
      sumBy(
        rows.filter((row) => kinds.includes(row.SHT_KODU)),
        percentOf
      ) / 100
    );
  const bonus = perShare(CAPITAL_INCREASES, (row) => row.SHHE_BDSZ_IK_ORAN + row.SHHE_BDSZ_TM_ORAN);
  const ratio = perShare(CAPITAL_INCREASES, (row) => row.SHHE_BDLI_ORAN);
  const gross = perShare(CASH_DIVIDENDS, (row) => row.SHHE_NAKIT_TM_ORAN);
  const net = perShare(CASH_DIVIDENDS, (row) => row.SHHE_NAKIT_TM_ORAN_NET);

  const date = day || undefined;
  const actions: Announcement[] = [];
  if (bonus)
    actions.push({
      kind: 'split',
      date,
      isExDate: false,
      factor: withoutFloatNoise(1 + bonus),
      divisor: 1,
    });
  if (ratio) actions.push({ kind: 'rights', date, isExDate: false, ratio });
  if (gross)
    actions.push({ kind: 'dividend', date, gross, net: net && net <= gross ? net : undefined });
  return actions;
}

export const isYatirimActions: ActionSource = {
  name: 'isyatirim/actions',
  covers: (id) => marketOf(id) === 'stock',
  async read(request, id) {
    const reply = await askIsYatirim(
      request,
      'StockInfo/CompanyInfoAjax.aspx/GetSermayeArttirimlari',
      {
        headers: { origin: IS_YATIRIM, 'x-requested-with': 'XMLHttpRequest' },
        json: {
          hisseKodu: isYatirimCode(id),
          hisseTanimKodu: '',
          yil: 0,
          zaman: 'HEPSI',
          endeksKodu: '09',
          sektorKodu: '',
        },
      }
    );
    const rows = rowSchema.array().parse(JSON.parse(z.object({ d: z.string() }).parse(reply).d));
    return Object.entries(groupBy(rows, (row) => row.SHHE_TARIH)).flatMap((day) =>
      actionsOfDay(...day)
    );
  },
};
