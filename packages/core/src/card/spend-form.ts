import { clamp } from 'es-toolkit';
import { z } from 'zod';
import type { Day } from '../calendar';
import {
  dayField,
  kurusField,
  kurusText,
  labelField,
  optionalField,
  underField,
  wholeNumberField,
} from '../form';
import type { FieldsOf } from '../record';
import { firstSeenAtPart, partPeriod } from './billing';
import type { CardLedger } from './ledger';
import { MAX_CARD_INSTALMENTS, type CardSpend } from './records';

export const SPEND_KINDS = ['purchase', 'refund', 'fee', 'interest'] as const;
export type SpendKind = (typeof SPEND_KINDS)[number];

export const spendKindOf = ({ amount = 0, kind }: Partial<CardSpend>): SpendKind =>
  amount < 0 ? 'refund' : (SPEND_KINDS.find((known) => known === kind) ?? 'purchase');

export const instalmentsField = wholeNumberField(1, MAX_CARD_INSTALMENTS);

export function spendForm({ card, calendar, openStatement }: CardLedger, edited?: CardSpend) {
  return z
    .object({
      kind: z.enum(SPEND_KINDS),
      amount: kurusField(),
      description: labelField,
      date: dayField({ notAfter: openStatement.cutDate }),
      instalments: instalmentsField,
      settledParts: wholeNumberField(0, MAX_CARD_INSTALMENTS),
    })
    .refine(
      ({ amount, instalments }) => amount >= instalments,
      underField('amount', 'cards:errors.tooSmallToSplit')
    )
    .refine(
      (entry) => entry.settledParts <= entry.instalments,
      underField('settledParts', 'cards:errors.pastLastPart')
    )
    .transform(({ kind, amount, ...terms }): FieldsOf<'CardSpend'> => {
      // A pinned first cut belongs to the date and part it was set for, unless a split set it.
      const redated =
        edited?.date !== terms.date || (edited.settledParts ?? 0) !== terms.settledParts;
      const spend = {
        ...edited,
        ...(redated && !edited?.wholeCut && { firstCut: undefined }),
        ...terms,
        cardId: card.id,
        amount: kind === 'refund' ? -amount : amount,
        kind: kind === 'fee' || kind === 'interest' ? kind : undefined,
      };
      // "Now on part 4" holds even when the purchase date was left at today.
      const nowOn = Math.min(spend.settledParts + 1, spend.instalments);
      return nowOn > 1 && partPeriod(spend, nowOn, calendar) > openStatement.period
        ? { ...spend, ...firstSeenAtPart(spend.settledParts + 1, openStatement.period, calendar) }
        : spend;
    });
}

export const spendFormValues = (
  spend: Partial<CardSpend> & { date: Day }
): z.input<ReturnType<typeof spendForm>> => ({
  kind: spendKindOf(spend),
  amount: kurusText(spend.amount),
  description: spend.description ?? '',
  date: spend.date,
  instalments: String(spend.instalments ?? 1),
  settledParts: String(spend.settledParts ?? 0),
});

/** The parts older than the statement that was closed when the card was added. */
export function proposedSettledParts(
  { card, calendar }: CardLedger,
  date: Day,
  instalments: number
) {
  const closedWhenAdded = calendar.openOn(card.addedOn) - 1;
  return clamp(closedWhenAdded - calendar.periodOf(date), 0, instalments);
}

export const splitForm = (spend: CardSpend) =>
  z
    .object({
      instalments: wholeNumberField(2, MAX_CARD_INSTALMENTS),
      cost: optionalField(kurusField({ allowZero: true })),
    })
    .refine(
      ({ instalments }) => spend.amount >= instalments,
      underField('instalments', 'cards:errors.tooSmallToSplit')
    );
