import { memoize, range, sumBy } from 'es-toolkit';
import {
  addMonths,
  dayInMonth,
  daysBetween,
  monthOf,
  earlierDay,
  laterDay,
  type Day,
} from '../calendar';
import { taxedInterest, totalCharges, type InterestRates, type Kurus } from '../money';
import { INTEREST_TAXES, ruleOn } from '../regulation';
import { dayBalances, isInterest, type Movement } from './log';
import { ratesBetween, type OverdraftRates } from './rates';
import type { Overdraft } from './records';

type OverdraftTerms = OverdraftRates & Pick<Overdraft, 'statementDay'>;

/** An overdraft has no last instalment, so its statement days are listed a year ahead. */
const PERIODS_AHEAD = 12;

/** 0 is the next statement day and −1 the last. A statement day belongs to the period it ends. */
function statementDates({ statementDay }: OverdraftTerms, today: Day) {
  const inMonth = (months: number) => dayInMonth(addMonths(monthOf(today), months), statementDay);
  const passed = inMonth(0) < today ? 1 : 0;
  return memoize((periodsAhead: number) => inMonth(periodsAhead + passed));
}

/** What `used` costs with taxes, by the day and over the whole of the running period. */
export function overdraftEstimate(terms: OverdraftTerms, used: Kurus, today: Day) {
  const statementIn = statementDates(terms, today);
  const periodDays = daysBetween(statementIn(-1), statementIn(0));
  const taxes = ruleOn(INTEREST_TAXES, today);
  const interest = taxedInterest({ monthlyRate: terms.monthlyRate, ...taxes });
  return {
    statementDate: statementIn(0),
    periodDays,
    daily: interest.estimateDays(used, 1),
    // Rounded as the statement will be: the interest, then each tax.
    monthly: totalCharges(interest.billDays({ balance: used, days: periodDays })),
    taxesFrom: taxes.from,
  };
}

export type OverdraftEstimate = ReturnType<typeof overdraftEstimate>;

/**
 * The interest and taxes on each night's balance, less what was paid of them or added to the
 * balance. A bank has collected one statement's by the next, so only the last can still be owed.
 */
export function overdraftInterest(
  terms: OverdraftTerms,
  movements: readonly Movement[],
  today: Day
) {
  const statementIn = statementDates(terms, today);
  const balances = dayBalances(movements);
  const lines = movements.filter(isInterest);
  const settledTo = lines
    .filter(({ settles }) => settles)
    .map(({ statementDate }) => statementDate)
    .reduce(laterDay, '');

  const interestWith = memoize((taxes: Omit<InterestRates, 'monthlyRate'>) =>
    memoize((monthlyRate: string) => taxedInterest({ ...taxes, monthlyRate }))
  );
  const stretchesIn = ({ since, until }: { since: Day; until: Day }) =>
    balances.flatMap(({ date, balance }, index) => {
      const next = balances[index + 1]?.date ?? until;
      const [from, to] = [laterDay(date, since), earlierDay(next, until)];
      return balance > 0 && from < to ? [{ balance, days: daysBetween(from, to) }] : [];
    });

  function owedFor(periodsAhead: number, until = statementIn(periodsAhead)): Kurus {
    const statementDate = statementIn(periodsAhead);
    const since = laterDay(statementIn(periodsAhead - 1), settledTo);
    const taxes = ruleOn(INTEREST_TAXES, statementDate);
    const charged = sumBy(ratesBetween(terms, since, until), (rate) =>
      totalCharges(interestWith(taxes)(rate.monthlyRate).billDays(...stretchesIn(rate)))
    );
    const paid = lines.filter(
      (line) => line.statementDate > since && line.statementDate <= statementDate
    );
    return Math.max(0, charged - sumBy(paid, ({ amount }) => amount));
  }

  const statement = (periodsAhead: number) => ({
    statementDate: statementIn(periodsAhead),
    amount: owedFor(periodsAhead),
  });
  return {
    billed: statement(-1),
    /** The running period up to this morning. */
    accrued: owedFor(0, today),
    /** With the days to come at the balance as it stands. */
    running: statement(0),
    later: range(1, PERIODS_AHEAD).map(statement),
  };
}
