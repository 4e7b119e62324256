import { z } from 'zod';
import { onceFieldsPass } from '../loan';
import { toLira, type Kurus } from '../money';

/** An amount as a form field holds it: without its sign, and without kuruş when there are none. */
export const kurusText = (amount: Kurus | undefined) =>
  amount === undefined ? '' : toLira(Math.abs(amount)).replace('.00', '');

/** For a rule across fields: it waits until each field passes, and names one of them. */
export const under = (field: string, reason: string) => ({
  path: [field],
  error: `cards:errors.${reason}`,
  ...onceFieldsPass,
});

export const minimumWithinDebt = z.refine<{ debt?: Kurus; minPayment?: Kurus }>(
  ({ debt = 0, minPayment = 0 }) => minPayment <= debt,
  under('minPayment', 'aboveDebt')
);
