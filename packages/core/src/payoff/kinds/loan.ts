import type { Day } from '../../calendar';
import {
  earlyFeeCeiling,
  loanPayoff,
  planAfter,
  previewPrepayment,
  type LoanRepayment,
  type RepaymentPlan,
} from '../../loan';
import { percentOf, rateWithTaxes, taxedInterest, totalCharges, type Kurus } from '../../money';
import { NOTHING_PAID, type PayoffDebt, type Repaying } from '../debt';

/** More is paid on an instalment's day, when no interest has run on it, and shortens the term. */
function repayLoan({
  loan,
  rows,
  unpaid,
  instalment,
  remainingPrincipal,
}: LoanRepayment): Repaying {
  const inOrder = [...rows.filter(({ paid }) => paid), ...unpaid];
  const { isFree } = taxedInterest(loan);
  let plan: RepaymentPlan = { instalment, rows: inOrder };
  let after = inOrder.length - unpaid.length;
  let balance = remainingPrincipal;
  return {
    nextDate: () => plan.rows[after] && inOrder[after]?.dueDate,
    payNext() {
      const row = plan.rows[after];
      if (!row) return NOTHING_PAID;
      after += 1;
      balance -= row.principal;
      return { amount: row.amount, cost: totalCharges(row) };
    },
    payMore(most) {
      const date = inOrder[after - 1]?.dueDate;
      if (isFree || !date) return NOTHING_PAID;
      const { feeRate } = earlyFeeCeiling(loan, plan.rows.length - after, date);
      const amount = Math.min(balance, Math.floor((most * 100) / (100 + Number(feeRate))));
      if (amount <= 0) return NOTHING_PAID;
      const fee = percentOf(amount, feeRate);
      const prepayment = { id: '', loanId: loan.id, date, after, amount, charges: 0, fee };
      plan = planAfter({ ...prepayment, lowers: 'term' }, balance, plan, loan);
      balance -= amount;
      return { amount: amount + fee, cost: fee };
    },
  };
}

export function loanDebts(repayment: LoanRepayment, today: Day): PayoffDebt[] {
  const { loan, unpaid, remainingPrincipal } = repayment;
  if (unpaid.length === 0 || loan.startDate > today) return [];
  const payoff = loanPayoff(repayment, today);
  const prepaying = (amount: Kurus) =>
    previewPrepayment(repayment, { id: '', date: today, amount, lowers: 'term' }, today);
  function savedBy(paid: Kurus) {
    if (paid >= payoff.total) return payoff.saved - payoff.fee;
    // Some of what is paid goes to the interest so far and to the fee.
    const { saved, highestFee } = prepaying(Math.floor(paid * (paid / prepaying(paid).toPay)));
    return saved - highestFee;
  }
  return [
    {
      id: loan.id,
      kind: 'loan',
      accountId: loan.id,
      name: loan,
      balance: remainingPrincipal,
      rate: rateWithTaxes(loan),
      toClose: payoff.total,
      savedBy,
      start: () => repayLoan(repayment),
    },
  ];
}
