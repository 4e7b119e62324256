import { addMonths } from '@kesedar/core/calendar';
import { cardLedger } from '@kesedar/core/card';
import { toLira } from '@kesedar/core/money';
import type { Payment } from '@kesedar/core/record';
import { range } from 'es-toolkit';
import { anAccount, aPayment, aSpend } from '../../card-records';
import type { CaseRunner } from '../runner';

interface PlanCase {
  principal: string;
  monthlyRatePct: string;
  parts: number;
  paid: number;
}

const dayAfterCut = (cuts: number) => `${addMonths('2027-01', cuts)}-16`;

/** Takes the plan, then pays each statement in full on the day after its cut. */
export const run: CaseRunner<PlanCase> = ({ principal, monthlyRatePct, parts, paid }) => {
  const terms = { kind: 'cashAdvance', monthlyRate: monthlyRatePct } as const;
  const spends = [aSpend(dayAfterCut(0), principal, parts, terms)];
  const payments: Payment[] = [];
  const ledgerAfter = (cuts: number) =>
    cardLedger(anAccount({ spends, payments }), dayAfterCut(cuts));
  for (const cuts of range(1, paid + 1)) {
    payments.push(aPayment(dayAfterCut(cuts), toLira(ledgerAfter(cuts).closed)));
  }
  const { openStatement, totalOwed } = ledgerAfter(paid);
  return { part: toLira(openStatement.amount), total: toLira(totalOwed) };
};
