// What a form would do, worked out from the ledger without going through the records again.
import { sumBy } from 'es-toolkit';
import type { FieldsOf, Payment } from '../record';
import { paymentPeriod, periodTotals, principalOf } from './billing';
import type { Period } from './cut-calendar';
import type { CardLedger } from './ledger';
import { monthlyRateOf, partsOf } from './parts';
import { interestPaidBy } from './payment-form';
import type { CardSpend } from './records';
import { billingOf } from './refunds';

/** The printed statement whose debt already holds whatever falls in this period. */
const printedOver = ({ pastStatements }: CardLedger, period: Period) =>
  pastStatements.find((statement) => statement.printed && statement.period >= period);

/** The statements that a spend would reach, in place of the one being edited. */
export function previewBilling(ledger: CardLedger, fields: FieldsOf<'CardSpend'>, editedId = '') {
  const { calendar, spends, today } = ledger;
  const draft = { ...fields, id: editedId, updatedAt: `${today}T23:59:59.999Z` };
  const purchaseId = draft.refundOf ?? editedId;
  const before = spends.filter(({ id, refundOf }) => id === purchaseId || refundOf === purchaseId);
  const after = [...before.filter(({ id }) => id !== editedId), draft];
  const owed = (related: CardSpend[]) =>
    sumBy(related.flatMap(billingOf(related, calendar).chargesOf), (charge) =>
      printedOver(ledger, charge.period)
        ? 0
        : charge.period < ledger.openStatement.period
          ? charge.amount
          : principalOf(charge)
    );

  const billing = billingOf(after, calendar);
  const parts = periodTotals();
  for (const { period, amount, part } of billing.chargesOf(draft)) {
    if (typeof part === 'number') parts.add(period, amount);
  }
  const isReturn =
    draft.refundOf !== undefined && draft.instalments === 1 && billing.isReturned(draft);
  return {
    statements: parts.periods().map((period) => ({
      cutDate: calendar.cutDate(period),
      amount: parts.of(period),
      inPrintedDebt: Boolean(printedOver(ledger, period)),
    })),
    settled: sumBy(partsOf(draft).slice(0, draft.settledParts ?? 0), (part) => part.amount),
    /** The parts that a return leaves unbilled. */
    cancelled: isReturn ? sumBy(parts.periods(), parts.of) - draft.amount : 0,
    interest: sumBy(partsOf(draft), (part) => part.interest),
    monthlyRate: monthlyRateOf(draft),
    /** How much more of the limit is then in use. */
    limitTaken: owed(after) - owed(before),
  };
}

/** What a payment would leave. One that a printed debt already counts changes nothing. */
export function previewPayment(ledger: CardLedger, payment: Pick<Payment, 'amount' | 'date'>) {
  const { closed, open, credit, calendar } = ledger;
  const countedIn = printedOver(ledger, paymentPeriod(payment, calendar));
  const amount = countedIn ? 0 : payment.amount;
  const toClosed = Math.min(amount, closed);
  const interest = interestPaidBy(ledger, payment);
  const toOpen = Math.min(amount - toClosed - interest, open);
  return {
    countedIn,
    closed: closed - toClosed,
    interest,
    open: open - toOpen,
    credit: credit + amount - toClosed - interest - toOpen,
  };
}
