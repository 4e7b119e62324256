// A model can make things up, so its answer is held against the document's own text.
import {
  checked,
  type Asset,
  type Reading,
  type ReadingField,
  type ReadingWarning,
} from '@kesedar/core/document';
import { foldText } from '@kesedar/core/text';
import { issuerNamedIn, nameOf } from '../issuers';
import type { ModelPage } from '../job';
import { findDates, toDay } from '../layout/dates';
import { findFigures } from '../layout/figures';
import { isMetal, metalAsset } from '../trade/metals';

function unprinted(answer: Reading, text: string, alsoRead: readonly unknown[]): ReadingWarning[] {
  const printed = new Set<unknown>([
    ...findFigures(text.replaceAll('%', ' ')).flatMap(({ meanings }) =>
      meanings.flatMap((value) => [+value, -value])
    ),
    ...findDates(text).map((date) => toDay(date)),
    ...alsoRead,
  ]);
  const isPrinted = (row: object) =>
    printed.has('quantity' in row ? row.quantity : 'amount' in row && row.amount);
  const code = 'doubtful';
  return [
    ...(Object.keys(answer.fields) as ReadingField[])
      .filter((field) => !printed.has(answer.fields[field]))
      .map((field) => ({ code, field }) as const),
    ...(text.includes(answer.last4 ?? '') ? [] : [{ code, field: 'last4' } as const]),
    ...answer.rows.flatMap((read, row) => (isPrinted(read) ? [] : ({ code, row } as const))),
    ...eventsOf(answer).flatMap((read, event) =>
      isPrinted(read) ? [] : ({ code, event } as const)
    ),
  ];
}

const eventsOf = (answer: Reading) => ('events' in answer && answer.events) || [];

/** A coin is known by its name, and a code that the text lacks is the model's own guess. */
function settleAsset(
  { symbol, name }: Asset,
  text: string | undefined
): Partial<Asset> | undefined {
  if (isMetal(symbol)) return metalAsset(foldText(name ?? ''), symbol);
  const isPrinted = text?.split(/[^a-z\d]+/).includes(foldText(symbol).split('.')[0] ?? '') ?? true;
  return isPrinted ? undefined : { symbol: '', name: name ?? symbol };
}

export function verified(answer: Reading, pages: readonly ModelPage[], builtIn?: Reading): Reading {
  const text = pages.every((page) => typeof page === 'string')
    ? foldText(pages.join('\n'))
    : undefined;
  const reading = structuredClone(answer);
  for (const row of [...reading.rows, ...eventsOf(reading)]) {
    if ('symbol' in row) Object.assign(row, settleAsset(row, text));
  }
  const issuer = issuerNamedIn(foldText(answer.bank ?? ''));
  return checked({
    ...reading,
    bank: issuer ? nameOf(issuer) : answer.bank,
    warnings:
      text === undefined ? [] : unprinted(answer, text, Object.values(builtIn?.fields ?? {})),
  });
}
