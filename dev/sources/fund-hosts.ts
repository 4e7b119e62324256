import { addDays, istanbulDay, type Day } from '@kesedar/core/calendar';
import { closingTime } from '@kesedar/server/market/time';
import type { SimulatedHosts } from '../gateway';
import { FUNDS_BY_TYPE, LISTINGS, type SIMULATED_STOCKS } from './listings';
import { lastTraded, type SimulatedMarket } from './model';
import { workingDays } from './wire';

interface FundQuery {
  fonTipi: string;
  fonKodu: string;
  basTarih: string;
  bitSira: number;
  periyod?: number;
}

function tefas({ quote, now }: SimulatedMarket, query: FundQuery) {
  const rowsSince = (from: Day, funds: typeof SIMULATED_STOCKS) =>
    workingDays(from, istanbulDay(lastTraded('fund:', now()))).flatMap((tarih) =>
      funds.map(({ id, symbol, name }) => ({
        fonKodu: symbol,
        fonUnvan: name,
        tarih,
        fiyat: quote(id, closingTime(tarih)).ask,
      }))
    );
  const refusal = (errorMessage: string) => ({ errorCode: null, errorMessage, resultList: null });

  if (query.periyod !== undefined) {
    if (![1, 3, 6, 12, 36, 60].includes(query.periyod)) return refusal('Sistem Hatası!!');
    const fund = LISTINGS.get(`fund:${query.fonKodu}`);
    const from = addDays(istanbulDay(now()), -Math.round(query.periyod * 30.44));
    return { errorMessage: null, resultList: rowsSince(from, fund ? [fund] : []) };
  }
  const from = query.basTarih.replace(/(\d{4})(\d\d)/, '$1-$2-');
  const rows = rowsSince(from, FUNDS_BY_TYPE[query.fonTipi] ?? []).reverse();
  if (rows.length === 0) return refusal('Index 0 out of bounds for length 0');
  return { errorMessage: null, resultList: rows.slice(0, query.bitSira), toplamSayi: rows.length };
}

export const fundHosts = (market: SimulatedMarket): SimulatedHosts => ({
  'www.tefas.gov.tr': ({ body }) => tefas(market, body as FundQuery),
  'fonturkey.com.tr': ({ body }) => ({
    resultList:
      tefas(market, body as FundQuery).resultList?.map(({ fonKodu, tarih, fiyat }) => ({
        fonKodu,
        tarih,
        fiyat,
      })) ?? null,
  }),
});
