import { xirr } from '@kesedar/core/portfolio';
import type { CaseRunner } from '../runner';

export const run: CaseRunner<{ flows: { date: string; amount: string }[] }> = ({ flows }) => ({
  annualRate: xirr(flows.map(({ date, amount }) => ({ date, amount: Number(amount) }))),
});
