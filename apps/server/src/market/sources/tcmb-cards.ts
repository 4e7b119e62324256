import { addDays, istanbulDay } from '@kesedar/core/calendar';
import { toDecimal } from '@kesedar/core/money';
import { daySchema } from '@kesedar/core/schema';
import { uniqBy } from 'es-toolkit';
import { SourceError, turkishNumber, type SourceRequest } from '../../outbound';
import { tableRows } from './reading';

const PAGE =
  'https://www.tcmb.gov.tr/wps/wcm/connect/TR/TCMB+TR/Main+Menu/Istatistikler/Bankacilik+Verileri/Kredi_Karti_Islemlerinde_Uygulanacak_Azami_Faiz_Oranlari';
/** The reference rate, then a contractual and a late rate for three tiers, cash and foreign currency. */
const FIGURES = 11;
const HIGHEST_MONTHLY_RATE = 15;
/** A month's rates are announced in the last week of the month before. */
const MOST_DAYS_AHEAD = 45;

function ceilingsOf(figures: number[]) {
  const isRate = (figure: number) => figure > 0 && figure < HIGHEST_MONTHLY_RATE;
  if (figures.length !== FIGURES || !figures.every(isRate)) return undefined;
  const pair = (nth: number) => {
    const [contractual = 0, late = 0] = figures.slice(2 * nth + 1);
    return { contractual: toDecimal(contractual), late: toDecimal(late) };
  };
  const [tiers, cash, foreign] = [[0, 1, 2].map(pair), pair(3), pair(4)];
  const isInOrder =
    [...tiers, cash, foreign].every(
      ({ contractual, late }) => Number(late) > Number(contractual)
    ) && tiers.every(({ late }, nth) => Number(late) >= Number(tiers[nth - 1]?.late ?? 0));
  return isInOrder ? { tiers, cash, foreign } : undefined;
}

export type CardCeilings = NonNullable<ReturnType<typeof ceilingsOf>>;

const dayOf = (text: string) =>
  daySchema.safeParse(
    text
      .split(/[./]/)
      .map((part) => part.padStart(2, '0'))
      .reverse()
      .join('-')
  ).data;

export const tcmbCards = {
  name: 'tcmb/cards',
  /** Newest first. Old years had other columns, but a newest row that has is a change of format. */
  async read(request: SourceRequest, now: number) {
    const months = tableRows(await request(PAGE)).flatMap(({ cells: [date = '', ...figures] }) => {
      const from = dayOf(date);
      const isDue = from && from <= addDays(istanbulDay(now), MOST_DAYS_AHEAD);
      return isDue ? { from, rates: ceilingsOf(figures.map(turkishNumber)) } : [];
    });
    if (!months[0]?.rates) throw new SourceError('The table does not add up');
    return uniqBy(months, ({ from }) => from).flatMap(({ from, rates }) =>
      rates ? { from, rates } : []
    );
  },
};
