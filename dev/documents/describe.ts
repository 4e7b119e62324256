import type { Reading } from '@kesedar/core/document';

const words = (...parts: unknown[]) => parts.filter((part) => part !== undefined).join(' ');

/** A reading as lines of text, the form in which a fixture states what is expected of it. */
export const describeReading = (reading: Reading) => [
  words(reading.docType, reading.bank, reading.last4, ...reading.otherLast4),
  ...Object.entries(reading.fields)
    .filter(([, value]) => value !== undefined)
    .map((field) => words(...field))
    .sort(),
  ...reading.rows.map((row) =>
    'kind' in row
      ? words(
          row.date,
          row.kind,
          row.amount,
          row.part && `${row.part}/${row.parts ?? '?'}`,
          '|',
          row.description
        )
      : words(
          row.date,
          row.side,
          row.quantity,
          row.symbol,
          'at',
          row.unitPrice,
          '=',
          row.amount,
          row.currency,
          row.fee ? `fee ${row.fee}` : undefined
        )
  ),
  ...(reading.foreign ?? []).map(({ amount, currency, date }) =>
    words('foreign', amount, currency, date)
  ),
  ...reading.warnings.map(({ code, field, row, gap, count }) =>
    words('warning', code, field, row, gap, count)
  ),
];
