// What goes in and out of the simulated bank. Amounts are whole kuruş.
import type { Day } from '@kesedar/core/calendar';

export interface Sale {
  kind: 'purchase' | 'refund' | 'fee' | 'cashAdvance' | 'restructuring';
  description: string;
  /** Negative for a refund. */
  amount: number;
  parts: number;
  monthlyRate?: string;
  /** Statements that pass before the first part. */
  deferral?: number;
  /** It reaches the bank only after the coming cut. */
  postsLate?: boolean;
}

export interface BookedSale extends Sale {
  id: number;
  date: Day;
}

export interface BankRow {
  date: Day;
  description: string;
  /** What it adds to the debt, so a payment or refund is negative. */
  amount: number;
  /** A transfer takes off a billed amount that has turned into parts. */
  kind: Sale['kind'] | 'payment' | 'interest' | 'transfer';
  saleId?: number;
  part?: number;
  parts?: number;
  /** The share of a part's `amount` that is interest and taxes. */
  interest?: number;
}

export interface BankStatement {
  cutDate: Day;
  /** A working day. */
  dueDate: Day;
  limit: number;
  previousDebt: number;
  /** The previous debt plus the rows. Negative when the card is in credit. */
  debt: number;
  minimum: number;
  rows: BankRow[];
}

/** How the card stood at a cut, for someone who starts tracking it from there. */
export interface BankPosition {
  statement: BankStatement;
  cutDay: number;
  /** `lastPart` is 0 while the first part is still `wait` statements beyond the next. */
  running: { sale: BookedSale; lastPart: number; wait: number; refunded: number }[];
  /** An earlier statement was still within its days to pay, or short of its minimum. */
  hasArrears: boolean;
}

export interface BankFigures {
  closed: number;
  open: number;
  accumulated: number;
  totalOwed: number;
  available: number;
  status: 'clear' | 'due' | 'carried' | 'overdue';
}

export interface BankTerms {
  openedOn: Day;
  limit: number;
  /** Up to 31. A shorter month cuts on its last day. */
  cutDay: number;
  daysToPay: number;
  /** What a cut adds for the `unpaid` rest of a statement that is past its due date. */
  interestOn?: (carried: { statement: BankStatement; unpaid: number; days: number }) => number;
}
