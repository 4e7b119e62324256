import { addDays, istanbulDay, monthAt, monthIndex, type Day } from '@kesedar/core/calendar';
import { CARD_INTEREST, isWorkingDay, ruleOn } from '@kesedar/core/regulation';
import { CURRENCY_CODES } from '@kesedar/server/market/instruments';
import { NEW_LIRA_FROM } from '@kesedar/server/market/sources/tcmb';
import { dayFirst, istanbulTime, workingDayBefore } from '@kesedar/server/market/time';
import { range, round } from 'es-toolkit';
import type { SimulatedHosts } from '../gateway';
import type { SimulatedMarket } from './model';
import { scatter } from './paths';
import { htmlPage, htmlTable, workingDays } from './wire';

const FIRST_CPI_YEAR = 2018;
const YEARLY_INFLATION = [20, 12, 15, 36, 64, 65, 44, 31, 28];
const LATER_INFLATION = 22;

const publishedAt = (day: Day) => istanbulTime(`${day} 15:30`);

function inflationTable(now: number) {
  const monthly = (month: number) => {
    const yearly = YEARLY_INFLATION[Math.floor(month / 12) - FIRST_CPI_YEAR] ?? LATER_INFLATION;
    return round(((1 + yearly / 100) ** (1 / 12) - 1) * (100 + 30 * scatter('cpi', month)), 2);
  };
  const unpublished = monthIndex(addDays(istanbulDay(now), -3));
  const rows = range((FIRST_CPI_YEAR + 1) * 12, unpublished).map((month) => {
    const year = range(12).reduce((level, back) => level * (1 + monthly(month - back) / 100), 100);
    return [dayFirst(monthAt(month), '-'), (year - 100).toFixed(2), monthly(month).toFixed(2)];
  });
  const headings = ['Ay-Yıl', 'TÜFE (Yıllık % Değişim)', 'TÜFE (Aylık % Değişim)'];
  return htmlPage(htmlTable(headings, rows.reverse()));
}

/** The last twelve months, at the ceilings that the app ships with. */
function cardCeilingsTable(now: number) {
  const rows = range(12).map((back) => {
    const month = monthIndex(istanbulDay(now)) - back;
    const {
      tiers,
      cash,
      foreign = { contractual: '2.98', late: '3.28' },
    } = ruleOn(CARD_INTEREST, `${monthAt(month)}-01`);
    const rates = [...tiers, cash, foreign].flatMap(({ contractual, late }) => [contractual, late]);
    return [
      `1/${(month % 12) + 1}/${Math.floor(month / 12)}`,
      '2,94',
      ...rates.map((rate) => rate.replace('.', ',')),
    ];
  });
  return htmlPage(htmlTable(['Geçerlilik Tarihi', 'Referans Oran', 'Azami Faiz Oranları'], rows));
}

export function centralBankHosts({ quote, now }: SimulatedMarket): SimulatedHosts {
  const isPublished = (day: Day) => isWorkingDay(day) && publishedAt(day) <= now();

  function fixing(id: string, day: Day) {
    const buying = quote(id, publishedAt(day)).bid;
    return { buying, selling: round(buying * 1.0018, 4) };
  }

  function bulletin(day: Day) {
    const currencies = Object.entries(CURRENCY_CODES).map(([id, code]) => {
      const unit = id === 'jpy' ? 100 : 1;
      const text = (rate: number) => (rate * unit * (day < NEW_LIRA_FROM ? 1e6 : 1)).toFixed(4);
      const { buying, selling } = fixing(id, day);
      return `<Currency Kod="${code}" CurrencyCode="${code}"><Unit>${unit}</Unit><ForexBuying>${text(buying)}</ForexBuying><ForexSelling>${text(selling)}</ForexSelling><CrossRateUSD/></Currency>`;
    });
    return `<?xml version="1.0" encoding="UTF-8"?>\n<Tarih_Date Tarih="${dayFirst(day, '.')}">${currencies.join('\n')}</Tarih_Date>`;
  }

  return {
    'www.tcmb.gov.tr'({ url: { pathname } }) {
      if (pathname.includes('enflasyon')) return inflationTable(now());
      if (pathname.includes('Kredi_Karti')) return cardCeilingsTable(now());
      const today = istanbulDay(now());
      if (pathname.endsWith('today.xml')) {
        return bulletin(isPublished(today) ? today : workingDayBefore(today));
      }
      const day = pathname.replace(/.*\/(\d\d)(\d\d)(\d{4})\.xml$/, '$3-$2-$1');
      return isPublished(day) ? bulletin(day) : undefined;
    },

    'api.frankfurter.dev'({ url }) {
      const { base = '', from = '', to = '' } = Object.fromEntries(url.searchParams);
      return workingDays(from, to).map((date) => {
        const { buying, selling } = fixing(base.toLowerCase(), workingDayBefore(date));
        return { date, base, quote: 'TRY', rate: round((buying + selling) / 2, 5) };
      });
    },
  };
}
