import type { PayoffDebt } from '@kesedar/core/payoff';
import { useLoanName } from '~/entity/debt';

export function useDebtName() {
  const loanName = useLoanName();
  return ({ name }: PayoffDebt) => (typeof name === 'string' ? name : loanName(name));
}
