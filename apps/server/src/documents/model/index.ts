import {
  checked,
  type Reading,
  type ReadingField,
  type ReadingWarning,
} from '@kesedar/core/document';
import { foldText } from '@kesedar/core/text';
import type { Settings } from '../../settings';
import { betterOf } from '../compare';
import { bankNamedIn } from '../issuer';
import type { ModelPage, Result } from '../job';
import { findDates, toDay } from '../layout/dates';
import { findFigures } from '../layout/figures';
import { askModel } from './ask';

/** A model can make a figure up, so each that the text does not hold is flagged. */
function unprinted(
  answer: Reading,
  builtIn: Reading | undefined,
  pages: ModelPage[]
): ReadingWarning[] {
  if (!pages.every((page) => typeof page === 'string')) return [];
  const text = foldText(pages.join('\n'));
  const printed = new Set<unknown>([
    ...findFigures(text).flatMap(({ meanings }) => meanings.flatMap((value) => [+value, -value])),
    ...findDates(text).map((date) => toDay(date)),
    ...Object.values(builtIn?.fields ?? {}),
  ]);
  const code = 'doubtful';
  return [
    ...(Object.keys(answer.fields) as ReadingField[])
      .filter((field) => !printed.has(answer.fields[field]))
      .map((field) => ({ code, field }) as const),
    ...(text.includes(answer.last4 ?? '') ? [] : [{ code, field: 'last4' } as const]),
    ...answer.rows.flatMap((read, row) =>
      printed.has('amount' in read ? read.amount : read.quantity) ? [] : ({ code, row } as const)
    ),
  ];
}

export async function readWithModel(
  { reading, modelPages }: Result,
  settings: Settings,
  cancelled: AbortSignal
): Promise<Reading | undefined> {
  // The error is dropped unlogged, because it quotes the request and the answer.
  const answer = await askModel(modelPages, settings, cancelled).catch(() => undefined);
  if (!answer || answer.rows.length + Object.keys(answer.fields).length === 0) {
    return reading && { ...reading, warnings: [...reading.warnings, { code: 'model_failed' }] };
  }
  const bank = bankNamedIn(foldText(answer.bank ?? '')) ?? answer.bank;
  const warnings = unprinted(answer, reading, modelPages);
  return betterOf(reading, checked({ ...answer, bank, warnings }), 'model_disagrees');
}
