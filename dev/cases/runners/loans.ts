import { amortise } from '@kesedar/core/loan';
import { toKurus, toLira } from '@kesedar/core/money';
import { mapValues } from 'es-toolkit';
import type { CaseRunner } from '../runner';

export interface LoanCase {
  principal: string;
  monthlyRatePct: string;
  termMonths: number;
  kkdfPct: string;
  bsmvPct: string;
}

export const pricingOf = (given: LoanCase) => ({
  principal: toKurus(given.principal),
  monthlyRate: given.monthlyRatePct,
  termMonths: given.termMonths,
  kkdf: given.kkdfPct,
  bsmv: given.bsmvPct,
});

export const run: CaseRunner<LoanCase> = (given) => {
  const { instalment, rows } = amortise(pricingOf(given));
  return { instalment: toLira(instalment), firstRow: rows[0] && mapValues(rows[0], toLira) };
};
