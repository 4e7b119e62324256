import type { Day } from '@kesedar/core/calendar';
import { checked, type Reading } from '@kesedar/core/document';
import { readCardDocument } from './card';

import { issuerOf } from './issuer';
import type { Line } from './layout/lines';
import { readTradeDocument } from './trade';

/** Undefined when the lines are none of the four kinds of document. */
export function readLines(lines: readonly Line[], today: Day): Reading | undefined {
  const card = readCardDocument(lines, today);
  const isSurelyCard =
    (card?.fields.minPayment ?? card?.fields.dueDate ?? card?.fields.currentDebt) !== undefined;
  const reading = isSurelyCard ? card : (readTradeDocument(lines) ?? card);
  return reading && checked({ ...reading, bank: issuerOf(lines) });
}
