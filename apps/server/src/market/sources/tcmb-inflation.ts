import type { InflationPoint } from '@kesedar/core/api';
import { addMonths } from '@kesedar/core/calendar';
import { meanBy, round, sortBy } from 'es-toolkit';
import { englishNumber, SourceError, type SourceRequest } from '../../outbound';
import { tableRows } from './reading';

const PAGE =
  'https://www.tcmb.gov.tr/wps/wcm/connect/tr/tcmb+tr/main+menu/istatistikler/enflasyon+verileri';
const BASE_YEAR = '2025';
/** Twelve rounded monthly changes miss the printed yearly one by far fewer points than this. */
const YEARLY_TOLERANCE = 0.5;

export const tcmbInflation = {
  name: 'tcmb/inflation',
  /** The table prints changes, not levels, so the index is chained from the monthly ones. */
  async read(request: SourceRequest): Promise<InflationPoint[]> {
    const rows = tableRows(await request(PAGE), 'table:contains("TÜFE")').flatMap(({ cells }) => {
      const [date = '', yearly, monthly] = cells;
      if (!/^\d\d-\d{4}$/.test(date)) return [];
      const month = date.split('-').reverse().join('-');
      return { month, yearly: englishNumber(yearly), monthly: englishNumber(monthly) };
    });

    let level = 1;
    const chain = sortBy(rows, ['month']).map((row) => {
      level *= 1 + row.monthly / 100;
      return { ...row, level };
    });
    const addsUp = chain.every((row, at) => {
      const [previous, yearAgo] = [chain[at - 1], chain[at - 12]];
      const yearlyGap = yearAgo ? (row.level / yearAgo.level - 1) * 100 - row.yearly : 0;
      const follows = !previous || addMonths(previous.month, 1) === row.month;
      return row.level > 0 && follows && Math.abs(yearlyGap) < YEARLY_TOLERANCE;
    });
    if (chain.length === 0 || !addsUp) throw new SourceError('The table does not add up');

    const baseYear = chain.filter(({ month }) => month.startsWith(BASE_YEAR));
    const base = meanBy(baseYear, (row) => row.level) || 1;
    return chain.map((row) => ({ month: row.month, index: round((row.level / base) * 100, 4) }));
  },
};
