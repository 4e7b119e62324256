// Which column of a payment plan is which, by the sums that hold between them.
import type { Kurus } from '@kesedar/core/money';
import { groupBy, maxBy, range, sumBy, without } from 'es-toolkit';
import { findDates, withoutDates } from '../layout/dates';
import { findFigures, kurusOf } from '../layout/figures';
import type { Line } from '../layout/lines';
import type { LoanRole } from './words';

const ROWS_SAMPLED = 7;
const COLUMNS = { least: 3, most: 12 };
const ROUNDING_KURUS = 2;

/** The figures of the first dated lines that have the usual count of them. */
function sampleOf(lines: readonly Line[]) {
  const rows = lines
    .filter(({ folded }) => findDates(folded).length > 0)
    .map(({ folded }) => findFigures(withoutDates(folded)).map((figure) => kurusOf(figure) ?? 0))
    .filter(({ length }) => length >= COLUMNS.least && length <= COLUMNS.most);
  const usual = maxBy(Object.values(groupBy(rows, ({ length }) => length)), ({ length }) => length);
  return usual?.slice(0, ROWS_SAMPLED) ?? [];
}

const subsetsOf = (columns: number[]) =>
  columns.reduce<number[][]>((sets, one) => sets.flatMap((set) => [set, [...set, one]]), [[]]);

/** A row's figure in a column, and that of the row above. */
type Step = Record<'at' | 'before', (column: number) => Kurus>;

/** An instalment is the fall in the balance, plus interest and what is charged with it. */
export function rolesByArithmetic(lines: readonly Line[]): LoanRole[] | undefined {
  const rows = sampleOf(lines);
  const steps = rows.slice(1).map((row, index): Step => ({
    at: (column) => row[column] ?? 0,
    before: (column) => rows[index]?.[column] ?? 0,
  }));
  const mostly = (holds: (step: Step) => boolean) => 2 * steps.filter(holds).length > steps.length;
  const isNil = (gap: (step: Step) => number) =>
    mostly((step) => Math.abs(gap(step)) <= ROUNDING_KURUS);
  const size = (column: number) => sumBy(rows, (row) => row[column] ?? 0);

  const columns = range(rows[0]?.length ?? 0);
  const no = columns.find((column) =>
    mostly(({ at, before }) => at(column) - before(column) === 100)
  );
  const money = columns.filter((column) => column !== no && size(column) > 0);
  const falling = money.filter((column) => mostly(({ at, before }) => at(column) < before(column)));

  // A balance before the instalment may stand beside the one after it, which is the smaller.
  for (const balance of falling.toSorted((one, other) => size(one) - size(other))) {
    const fall = ({ at, before }: Step) => before(balance) - at(balance);
    const principal = without(money, balance).findLast((column) =>
      isNil((step) => step.at(column) - fall(step))
    );
    const others = money.filter((column) => column !== balance && column !== principal);
    for (const amount of others) {
      const parts = subsetsOf(without(others, amount)).find((set) =>
        isNil((step) => step.at(amount) - fall(step) - sumBy(set, step.at))
      );
      const [interest, ...extras] = parts?.toSorted((one, other) => size(other) - size(one)) ?? [];
      if (interest === undefined) continue;
      // Taxes are a share of the interest, and KKDF's has never been the smaller.
      const [kkdf, bsmv] = extras.filter((column) =>
        isNil(({ at }) => at(column) - (at(interest) * size(column)) / size(interest))
      );
      const found = Object.entries({ no, amount, principal, interest, kkdf, bsmv, balance });
      return columns.map(
        (column) =>
          (found.find(([, at]) => at === column)?.[0] as LoanRole | undefined) ??
          (extras.includes(column) ? 'charges' : 'otherNumber')
      );
    }
  }
  return undefined;
}
