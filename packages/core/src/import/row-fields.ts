import { decimalField } from '../form';
import { toDecimal } from '../money';

export const figureField = (limits?: Parameters<typeof decimalField>[0]) =>
  decimalField(limits).transform(Number);

export const figureText = (figure: number | undefined, decimals?: number) =>
  figure === undefined ? '' : toDecimal(figure, decimals);

/** A preview is planned again on every tick, and a row stays the same object until corrected. */
export function oncePerRow<Row extends object, Result>(work: (row: Row) => Result) {
  const results = new WeakMap<Row, { result: Result }>();
  return (row: Row) => {
    const known = results.get(row) ?? { result: work(row) };
    results.set(row, known);
    return known.result;
  };
}
