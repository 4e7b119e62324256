import { matchTitle } from '@kesedar/server/offers/titles/match';
import type { CaseRunner } from '../runner';

export const run: CaseRunner<{ title: string }> = ({ title }) => ({
  productKey: matchTitle(title)?.productKey ?? null,
});
