// Each statement holds what is left of the one before, and that one keeps its own last day.
import { partition, sumBy } from 'es-toolkit';
import type { Day } from '../calendar';
import type { Kurus } from '../money';
import { paymentPeriod } from './billing';
import { minimumLeftAfter } from './interest';
import type { CutStatement, DatedAccount, Statements } from './statements';

/** Past its last day, a statement is `carried` once the minimum is paid, and else `overdue`. */
export type ClosedStatus = 'clear' | 'due' | 'carried' | 'overdue';

/** A statement that is still owed, in part or whole. */
export interface OwedStatement {
  statement: CutStatement;
  /** It includes what is left of the statements before. */
  left: Kurus;
  /** The estimate that the bank asks for on top of `left`. */
  interest: Kurus;
  minimumLeft: Kurus;
  status: Exclude<ClosedStatus, 'clear'>;
}

/** A month's late interest with its taxes stays under this share of a debt. */
const MOST_INTEREST = 0.1;

/** A printed debt that the records and some interest do not explain may hide a payment. */
const followsOn = ({ notItemised, broughtForward }: CutStatement) =>
  notItemised >= 0 && notItemised <= broughtForward * MOST_INTEREST;

/** Oldest first. Payments and refunds go to the oldest debt. */
function owedStatements(pastStatements: readonly CutStatement[], today: Day) {
  const owed: OwedStatement[] = [];
  let [paidSince, settledSince, left, interest] = [0, 0, Infinity, Infinity];
  for (const statement of [...pastStatements].reverse()) {
    paidSince += statement.paid;
    settledSince += statement.amount - statement.unpaid;
    left = Math.min(left, statement.amount - settledSince);
    if (left <= 0) break;
    interest = Math.min(interest, statement.unrecordedInterest);
    const minimumLeft = Math.min(minimumLeftAfter(paidSince, statement), left);
    const late = minimumLeft > 0 ? 'overdue' : 'carried';
    const status = today > statement.payBy ? late : 'due';
    owed.unshift({ statement, left, interest, minimumLeft, status });
    if (!followsOn(statement)) break;
  }
  return owed;
}

const largestMinimum = (owed: readonly OwedStatement[]) =>
  Math.max(0, ...owed.map(({ minimumLeft }) => minimumLeft));

/** The statements past their last day as one, late since the first whose minimum is missing. */
function joined(late: readonly OwedStatement[]): OwedStatement[] {
  const missed = late.find(({ status }) => status === 'overdue');
  return late.slice(-1).map((last) => {
    const { statement, status } = missed ?? last;
    return { ...last, statement, status, minimumLeft: largestMinimum(late) };
  });
}

export type Arrears = ReturnType<typeof arrearsOf>;

export function arrearsOf({ pastStatements }: Statements, today: Day) {
  const owed = owedStatements(pastStatements, today);
  const [inTime, late] = partition(owed, ({ status }) => status === 'due');
  // What was carried is asked for again with the next statement, once there is one.
  const toPay = [...joined(late), ...inTime].filter(
    ({ status }) => status !== 'carried' || inTime.length === 0
  );
  const status: ClosedStatus = toPay[0]?.status ?? 'clear';
  return {
    status,
    /** The last days still to meet, or missed, earliest first. */
    toPay,
    minimumLeft: largestMinimum(owed),
    /** The estimate that the bank asks for on top of `closed`. */
    billedInterest: owed[owed.length - 1]?.interest ?? 0,
    /** The share of `closed` left over from earlier statements. */
    carriedOver: owed[owed.length - 2]?.left ?? 0,
  };
}

/** How a statement stands while it is to be paid, or how it ended. */
export function statementOutcome(statement: CutStatement, ledger: DatedAccount & Statements) {
  const { pastStatements, closedStatement, payments, calendar, today } = ledger;
  const owed = owedStatements(pastStatements, today).find((each) => each.statement === statement);
  if (statement === closedStatement || today <= statement.payBy) return owed?.status ?? 'clear';
  if (owed?.status === 'overdue') return owed.status;

  const paidAfterNextCut = sumBy(payments, (paid) =>
    paid.date <= statement.payBy && paymentPeriod(paid, calendar) > statement.period + 1
      ? paid.amount
      : 0
  );
  if (statement.unpaid <= paidAfterNextCut) return 'clear';
  return statement.paid + paidAfterNextCut < statement.sureMinimum ? 'missed' : 'carried';
}
