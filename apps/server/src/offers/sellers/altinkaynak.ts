import { PRODUCT_KEYS } from '@kesedar/core/offer';
import { readAltinkaynakList } from '../../market/sources/altinkaynak';
import type { SourceRequest } from '../../outbound';
import type { Seller } from './seller';

// The list's own descriptions repeat between its wholesale and retail rows, so rows go by code.
const TITLE_BY_CODE = new Map([
  ['PGA', '1 gr 24 Ayar Altın'],
  ['GA2', '2,5 gr 24 Ayar Altın'],
  ...[5, 10, 20, 50, 100].map((grams) => [`GA${grams}`, `${grams} gr 24 Ayar Altın`] as const),
  ['PC', 'Yeni Çeyrek Altın'],
  ['PY', 'Yeni Yarım Altın'],
  ['PT', 'Yeni Tam Altın'],
  ['EC', 'Eski Çeyrek Altın'],
  ['EY', 'Eski Yarım Altın'],
  ['ET', 'Eski Tam Altın'],
]);

/** Counter prices are for cash or a transfer, so there is no card price. */
async function load(request: SourceRequest) {
  const rows = await readAltinkaynakList(request, 'Gold');
  return rows.flatMap(({ code, bid, ask }) => {
    const title = TITLE_BY_CODE.get(code);
    return title ? [{ title, transferPrice: ask, buyBackPrice: bid }] : [];
  });
}

export const ALTINKAYNAK: Seller = {
  id: 'altinkaynak',
  name: 'Altınkaynak',
  kind: 'counter',
  origin: 'https://www.altinkaynak.com',
  covers: PRODUCT_KEYS,
  pages: [{ path: '/', load }],
};
