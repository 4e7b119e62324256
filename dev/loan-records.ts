import { planLoan, type LoanTerms } from '@kesedar/core/loan';

/** Twelve instalments of 10,593.48, on the 20th from November 2026. */
export const LOAN_TERMS: LoanTerms = {
  kind: 'personal',
  principal: 100_000_00,
  monthlyRate: '3',
  termMonths: 12,
  startDate: '2026-10-20',
  reminderDay: 20,
  kkdf: '15',
  bsmv: '15',
};

export const loanWithPaid = (
  paid: number,
  { id = 'loan', ...terms }: Partial<LoanTerms> & { id?: string } = {}
) => planLoan(id, { ...LOAN_TERMS, ...terms }, paid);
