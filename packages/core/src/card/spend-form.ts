import { compact } from 'es-toolkit';
import { z } from 'zod';
import {
  dayField,
  kurusField,
  kurusText,
  labelField,
  optionalField,
  wholeNumberField,
} from '../form';
import { MAX_KURUS } from '../money';
import type { FieldsOf } from '../record';
import { splitSpend } from './adjustments';
import { cardLedger, type CardLedger } from './ledger';
import { pricedTerms, pricingFault, pricingFields, pricingValues } from './pricing-form';
import { MAX_CARD_INSTALMENTS, type CardSpend } from './records';
import { refundsOf, totalRefunded } from './refunds';
import { placeSpend, timingOf, type Timing } from './timing';

export const SPEND_KINDS = [
  'purchase',
  'refund',
  'fee',
  'interest',
  'cashAdvance',
  'restructuring',
] as const;
export type SpendKind = (typeof SPEND_KINDS)[number];

export const spendKindOf = ({ amount = 0, kind }: Partial<CardSpend>): SpendKind =>
  amount < 0 ? 'refund' : (kind ?? 'purchase');

/** Money lent, as opposed to something bought or charged. */
export const isLending = (kind?: SpendKind) => kind === 'cashAdvance' || kind === 'restructuring';

export const instalmentsField = wholeNumberField(1, MAX_CARD_INSTALMENTS);

/** What the form was opened for. */
export interface SpendSubject {
  edited?: CardSpend;
  /** The purchase that a refund gives back. */
  purchase?: CardSpend;
  kind?: SpendKind;
}

type Spend = FieldsOf<'CardSpend'>;
type Fault = { path: string[]; message: string } | false | undefined;

const fault = (field: string, error: string) => ({
  path: [field],
  message: `cards:errors.${error}`,
});

function report(context: z.RefinementCtx, faults: Fault[]) {
  for (const issue of compact(faults)) context.addIssue({ code: 'custom', ...issue });
}

/** How much of a purchase has not been given back, leaving out the refund being edited. */
export const refundable = (purchase: CardSpend, { spends }: CardLedger, edited?: CardSpend) =>
  purchase.amount -
  totalRefunded(refundsOf(purchase, spends).filter(({ id }) => id !== edited?.id));

function refundFaults(
  spend: Spend,
  ledger: CardLedger,
  { edited, purchase }: SpendSubject
): Fault[] {
  const refunds = edited ? refundsOf(edited, ledger.spends) : [];
  return [
    purchase &&
      -spend.amount > refundable(purchase, ledger, edited) &&
      fault('amount', 'abovePurchase'),
    purchase && spend.date < purchase.date && fault('date', 'beforePurchase'),
    refunds.length > 0 && spend.amount < totalRefunded(refunds) && fault('amount', 'belowRefunds'),
    refunds.some(({ date }) => date < spend.date) && fault('date', 'afterRefund'),
  ];
}

/** A restructuring replaces the debt recorded on its day, as far as its principal reaches. */
function debtTakenOver({ amount, date }: Spend, ledger: CardLedger, edited?: CardSpend) {
  if (edited?.amount === amount && edited.date === date && edited.takesOver)
    return edited.takesOver;
  const spends = ledger.spends.filter((spend) => spend.id !== edited?.id && spend.date <= date);
  return Math.min(amount, cardLedger({ ...ledger, spends }, date).totalOwed) || undefined;
}

const isSettled = ({ settledParts = 0, instalments }: Spend) => settledParts >= instalments;

export function spendForm(ledger: CardLedger, subject: SpendSubject = {}) {
  const { card, currency, openStatement } = ledger;
  const { edited, purchase } = subject;
  const fields = z.object({
    kind: z.enum(SPEND_KINDS),
    amount: kurusField(),
    /** A running plan's statement prints its part, and not its price. */
    amountIs: z.enum(['whole', 'part']),
    description: labelField,
    date: dayField({ notAfter: openStatement.cutDate }),
    instalments: instalmentsField,
    lastPart: optionalField(instalmentsField),
    deferral: wholeNumberField(0, 10 * MAX_CARD_INSTALMENTS),
    earlier: z.enum(['paid', 'owed']),
  });
  return z
    .custom<SpendValues>()
    .transform((values): unknown => values)
    .pipe(fields.and(pricingFields))
    .transform((entry, context): Spend => {
      const { description, instalments, lastPart = 0 } = entry;
      const kind = entry.kind === 'purchase' || entry.kind === 'refund' ? undefined : entry.kind;
      const price =
        entry.amount *
        (lastPart && entry.amountIs === 'part' && entry.pricing === 'none' ? instalments : 1);
      const terms = {
        ...placeSpend({ ...entry, kind }, ledger, edited),
        amount: entry.kind === 'refund' ? -price : price,
        instalments,
      };
      const spend = {
        ...edited,
        ...terms,
        ...pricedTerms(entry, terms),
        cardId: card.id,
        currency,
        description,
        kind,
        estimated: undefined,
        refundOf: purchase?.id,
      };
      const endsUnpaid =
        edited && instalments < edited.instalments && isSettled(spend) && !isSettled(edited);
      report(context, [
        price < instalments && fault('amount', 'tooSmallToSplit'),
        price > MAX_KURUS && { path: ['amount'], message: 'tooLarge' },
        (lastPart > instalments || endsUnpaid) && fault('instalments', 'pastLastPart'),
        pricingFault(entry, spend),
        ...refundFaults(spend, ledger, subject),
      ]);
      if (kind !== 'restructuring') return { ...spend, takesOver: undefined };
      return lastPart ? spend : { ...spend, takesOver: debtTakenOver(spend, ledger, edited) };
    });
}

export type SpendValues = ReturnType<typeof spendFormValues>;

export function spendFormValues(ledger: CardLedger, subject: SpendSubject = {}) {
  const { edited, purchase } = subject;
  const kind = edited ? spendKindOf(edited) : purchase ? 'refund' : (subject.kind ?? 'purchase');
  const date = purchase && purchase.date > ledger.today ? purchase.date : ledger.today;
  const timing: Timing = edited ? timingOf(edited, ledger) : { date, deferral: 0, earlier: 'paid' };
  return {
    kind,
    amount: kurusText(edited?.amount ?? (purchase && refundable(purchase, ledger))),
    amountIs: 'whole' as 'whole' | 'part',
    description: (edited ?? purchase)?.description ?? '',
    instalments: String(edited?.instalments ?? (isLending(kind) ? 6 : 1)),
    ...timing,
    lastPart: String(timing.lastPart ?? ''),
    deferral: String(timing.deferral),
    ...pricingValues(edited ?? {}),
    ...(!edited && isLending(kind) && { pricing: 'monthlyRate' as const }),
  };
}

export const splitFormValues = () => ({ instalments: '3', ...pricingValues({}) });

/** Gives the purchase as the plan that it becomes. */
export const splitForm = (spend: CardSpend, ledger: CardLedger) =>
  z
    .custom<ReturnType<typeof splitFormValues>>()
    .transform((values): unknown => values)
    .pipe(z.object({ instalments: wholeNumberField(2, MAX_CARD_INSTALMENTS) }).and(pricingFields))
    .transform((entry, context) => {
      const split = splitSpend(spend, entry.instalments, ledger);
      const plan = { ...split, ...pricedTerms(entry, split) };
      report(context, [
        spend.amount < entry.instalments && fault('instalments', 'tooSmallToSplit'),
        pricingFault(entry, plan),
      ]);
      return plan;
    });
