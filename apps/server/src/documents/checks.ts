// How good a reading is, for choosing between two of one document.
import {
  gapToPrintedTotal,
  isCardReading,
  type Reading,
  type ReadingWarning,
} from '@kesedar/core/document';
import { sumBy } from 'es-toolkit';

/** What a failed check weighs. Doubts weigh less. */
export const FAULT = 5;

const WEIGHTS: Partial<Record<ReadingWarning['code'], number>> = {
  doubtful: 1,
  parts_unknown: 1,
  kind_unsure: 1,
  currency_unsure: 1,
  side_unsure: 0,
};

/** For choosing between two readings of one document: 0 is flawless, and more is worse. */
export const faultScore = (reading: Reading | undefined) =>
  reading
    ? sumBy(reading.warnings, ({ code, count = 1 }) => (WEIGHTS[code] ?? FAULT) * count)
    : Infinity;

export const rowsAddUp = (reading: Reading) =>
  isCardReading(reading) && gapToPrintedTotal(reading.fields, reading.rows) === 0;

/** Nothing can be missing from a flawless reading whose rows give the printed total. */
export const isProvedWhole = (reading: Reading | undefined) =>
  reading !== undefined && rowsAddUp(reading) && faultScore(reading) === 0;
