import { istanbulDay, MINUTE_MS, monthOf, type Day } from '@kesedar/core/calendar';
import { load } from 'cheerio/slim';
import { englishNumber, SourceError, type SourceRequest } from '../../outbound';
import { CURRENCY_CODES } from '../instruments';
import { factorBetween, isPrice, withoutFloatNoise } from '../price';
import type { QuoteSource } from '../quotes/track';
import { dayFirst, istanbulTime } from '../time';
import { nullIfNotFound, readingsBy } from './reading';

export const LONGEST_HOLIDAY_DAYS = 15;
export const NEW_LIRA_FROM = '2005-01-01';
const OLD_LIRA_PER_NEW = 1_000_000;
const WIDEST_SPREAD = 1.02;

/** The euro has never been worth half or twice a dollar. */
export const areSoundRates = (usdTry: number, eurTry: number) =>
  isPrice(usdTry) && isPrice(eurTry) && factorBetween(usdTry, eurTry) < 2;

async function readBulletin(request: SourceRequest, path: string) {
  const text = await request(`https://www.tcmb.gov.tr/kurlar/${path}.xml`, {
    timeoutMs: 5000,
    spacingMs: 40,
  });
  const root = load(text, { xml: true })('Tarih_Date');
  const asOf = istanbulTime(`${root.attr('Tarih')} 15:30`);
  if (!asOf || !text.includes('</Tarih_Date>')) throw new SourceError('Not a whole bulletin');
  const day = istanbulDay(asOf);

  const readings = readingsBy(CURRENCY_CODES, (code) => {
    const currency = root.children(`[Kod="${code}"]`);
    const figure = (name: string) => englishNumber(currency.children(name).text());
    const units = figure('Unit') * (day < NEW_LIRA_FROM ? OLD_LIRA_PER_NEW : 1);
    const rate = (name: string) => withoutFloatNoise(figure(name) / units);
    return { bid: rate('ForexBuying'), ask: rate('ForexSelling'), asOf };
  });
  return { day, readings };
}

export const tcmbToday: QuoteSource = {
  name: 'tcmb/today',
  everyMs: 30 * MINUTE_MS,
  expects: ['usd', 'eur'],
  isFixing: true,
  read: async (request) => (await readBulletin(request, 'today')).readings,
};

export const tcmbArchive = {
  name: 'tcmb/archive',
  /** Null when the day has no bulletin. */
  async read(request: SourceRequest, rateDate: Day) {
    const path = `${monthOf(rateDate).replace('-', '')}/${dayFirst(rateDate, '')}`;
    const bulletin = await readBulletin(request, path).catch(nullIfNotFound);
    if (!bulletin) return null;
    if (bulletin.day !== rateDate) throw new SourceError("Another day's bulletin");
    const buyingRate = (wanted: string) => {
      const { bid = NaN, ask = NaN } = bulletin.readings.find(({ id }) => id === wanted) ?? {};
      return bid <= ask && ask < bid * WIDEST_SPREAD ? bid : NaN;
    };
    const [usdTry, eurTry] = [buyingRate('usd'), buyingRate('eur')];
    if (!areSoundRates(usdTry, eurTry)) throw new SourceError('No usable rate');
    return { rateDate, usdTry, eurTry };
  },
};
