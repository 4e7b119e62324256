// What a form would do, worked out from the ledger without going through the records again.
import { sumBy } from 'es-toolkit';
import type { Kurus } from '../money';
import type { Payment } from '../record';
import { chargesOf, paymentPeriod, periodTotals, principalOf, type BillingTerms } from './billing';
import type { Period } from './cut-calendar';
import type { CardLedger } from './ledger';

/** The printed statement whose debt already holds whatever falls in this period. */
const printedOver = ({ pastStatements }: CardLedger, period: Period) =>
  pastStatements.find((statement) => statement.printed && statement.period >= period);

/** The statements that these spends would reach, in place of the one being edited. */
export function previewBilling(
  ledger: CardLedger,
  spends: BillingTerms[],
  replaced?: BillingTerms
) {
  const { calendar, available } = ledger;
  const owed = (spend: BillingTerms): Kurus =>
    sumBy(chargesOf(spend, calendar), (charge) =>
      printedOver(ledger, charge.period) ? 0 : principalOf(charge)
    );
  const parts = periodTotals();
  for (const { period, amount, part } of spends.flatMap((spend) => chargesOf(spend, calendar))) {
    if (typeof part === 'number') parts.add(period, amount);
  }
  const statements = parts.periods().map((period) => ({
    cutDate: calendar.cutDate(period),
    amount: parts.of(period),
    inPrintedDebt: Boolean(printedOver(ledger, period)),
  }));
  return {
    statements,
    settled: sumBy(spends, ({ amount }) => amount) - sumBy(statements, ({ amount }) => amount),
    availableAfter: available - sumBy(spends, owed) + (replaced ? owed(replaced) : 0),
  };
}

/** What a payment would leave. One that a printed debt already counts changes nothing. */
export function previewPayment(ledger: CardLedger, payment: Pick<Payment, 'amount' | 'date'>) {
  const { closed, open, credit, calendar } = ledger;
  const countedIn = printedOver(ledger, paymentPeriod(payment, calendar));
  const amount = countedIn ? 0 : payment.amount;
  const toClosed = Math.min(amount, closed);
  const toOpen = Math.min(amount - toClosed, open);
  return {
    countedIn,
    closed: closed - toClosed,
    open: open - toOpen,
    credit: credit + amount - toClosed - toOpen,
  };
}
