// The reply for a client that sends no `version`, as release 1.0 of the app does. It skips keys that
// it does not know, fails on a new kind or warning, and files every row by its symbol alone.
import {
  isCardReading,
  isTradeReading,
  type DocumentReply,
  type Reading,
  type ReadingWarning,
  type TradeReading,
  type TradeRow,
} from '@kesedar/core/document';
import { instrumentOf, isUsStock } from '@kesedar/core/market';
import { partition, sumBy } from 'es-toolkit';

/** It would take coins for grams, and a currency or a short US ticker for a fund. */
const isFiledRightly = ({ symbol, physical, instrumentId = '' }: TradeRow) =>
  symbol !== '' &&
  !physical &&
  instrumentOf(instrumentId).kind !== 'currency' &&
  !(isUsStock(instrumentId) && symbol.length <= 3);

function withPlainTrades({ events = [], ...reading }: TradeReading): TradeReading {
  const rows = reading.rows.filter(isFiledRightly);
  const places = new Map<unknown, number>(rows.map((row, index) => [row, index]));
  const [skipped, others] = partition(reading.warnings, ({ code }) => code === 'rows_skipped');
  const count =
    sumBy(skipped, (warning) => warning.count ?? 0) +
    events.length +
    reading.rows.length -
    rows.length;
  const warnings = others.flatMap((warning): ReadingWarning[] => {
    if (warning.row === undefined) return warning.event === undefined ? [warning] : [];
    const row = places.get(reading.rows[warning.row]);
    return row === undefined ? [] : [{ ...warning, row }];
  });
  return {
    ...reading,
    rows,
    warnings: count ? [...warnings, { code: 'rows_skipped', count }] : warnings,
  };
}

const LATER_DOUBTS = new Set<ReadingWarning['code']>([
  'unknown_code',
  'kind_unsure',
  'currency_unsure',
]);

export function forFirstVersion(reply: DocumentReply): Reading | undefined {
  if (reply.docType === 'unplacedSheet') return undefined;
  const reading = isTradeReading(reply) ? withPlainTrades(reply) : isCardReading(reply) && reply;
  if (!reading) return undefined;
  const doubtful = { code: 'doubtful' } as const;
  return {
    ...reading,
    foreign: reading.foreign?.filter(({ amount }) => amount !== 0),
    warnings: [
      ...reading.warnings.map((warning) =>
        LATER_DOUBTS.has(warning.code) ? { ...warning, ...doubtful } : warning
      ),
      // It cannot ask, so every row that a question bears on is to be checked.
      ...(reading.questions ? reading.rows.map((_row, row) => ({ ...doubtful, row })) : []),
    ],
  };
}
