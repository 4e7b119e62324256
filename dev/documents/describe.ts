import type { Asset, DocumentReply, Reading, TradeEvent } from '@kesedar/core/document';

const words = (...parts: unknown[]) => parts.filter((part) => part !== undefined).join(' ');

const assetOf = ({ symbol, name, instrumentId, physical, bank }: Asset) =>
  words(physical ? `physical ${instrumentId}` : symbol || `"${name}"`, bank && `@${bank}`);

function describeRow(row: Reading['rows'][number]) {
  if ('kind' in row) {
    const part = row.part && `${row.part}/${row.parts ?? '?'}`;
    const bought = row.purchaseDate && `of ${row.purchaseDate}`;
    return words(row.date, row.kind, row.amount, part, bought, '|', row.description);
  }
  if ('no' in row) {
    const parts = [row.principal, row.interest, row.kkdf, row.bsmv, row.charges];
    const paid = row.paid ? 'paid' : undefined;
    return words(row.no, row.dueDate, row.amount, '=', ...parts, 'leaves', row.balance, paid);
  }
  if ('terms' in row) return words(row.terms.date, row.terms.side, row.holding.instrumentId);
  if (!('side' in row)) return words(row.quantity, assetOf(row), 'at', row.unitCost, row.currency);
  const terms = [row.quantity, assetOf(row), 'at', row.unitPrice, '=', row.amount, row.currency];
  return words(row.date, row.side, ...terms, row.fee ? `fee ${row.fee}` : undefined, row.through);
}

function termsOf(event: TradeEvent) {
  if (event.kind === 'dividend') return words(event.amount, event.currency);
  return event.kind === 'bonus' ? event.quantity : `${event.factor}:${event.divisor}`;
}

/** A reading as lines of text, the form in which a fixture states what is expected of it. */
const describeReading = (reading: Reading) => [
  words(reading.docType, reading.bank, reading.last4, ...reading.otherLast4),
  ...Object.entries(reading.fields)
    .filter(([, value]) => value !== undefined)
    .map((field) => words(...field))
    .sort(),
  ...reading.rows.map(describeRow),
  ...(('events' in reading && reading.events) || []).map((event) =>
    words(event.date, event.kind, assetOf(event), termsOf(event))
  ),
  ...(reading.foreign ?? []).map(({ amount, currency, date, kind }) =>
    words('foreign', amount, currency, date, kind)
  ),
  ...(reading.questions ?? []).map(({ about, example }) => words('question', about, example)),
  ...reading.warnings.map(({ code, field, row, event, gap, count }) =>
    words('warning', code, field, row, event === undefined ? event : `event ${event}`, gap, count)
  ),
];

export const describeReply = (reply: DocumentReply) =>
  reply.docType === 'unplacedSheet'
    ? [words(reply.docType, ...reply.columns.map(String))]
    : describeReading(reply);
