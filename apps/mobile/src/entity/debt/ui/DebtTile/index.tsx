import type { Loan } from '@kesedar/core/loan';
import { Tile } from '~/shared/ui';
import { DEBT_TILES } from '../../model/kinds';

const LOAN_ICONS = {
  personal: 'person-outline',
  vehicle: 'car-outline',
  housing: 'home-outline',
} as const;

type Source = { kind: 'loan'; debt: Loan } | { kind: 'card' | 'overdraft' };

export function DebtTile({ of }: { of: Source }) {
  const { icon, tone } = DEBT_TILES[of.kind];
  return <Tile icon={of.kind === 'loan' ? LOAN_ICONS[of.debt.kind] : icon} tone={tone} />;
}
