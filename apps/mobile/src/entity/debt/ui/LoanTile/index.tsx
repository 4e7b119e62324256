import type { Loan } from '@kesedar/core/loan';
import { Tile } from '~/shared/ui';

const ICONS = {
  personal: 'person-outline',
  vehicle: 'car-outline',
  housing: 'home-outline',
} as const;

export function LoanTile({ loan }: { loan: Loan }) {
  return <Tile icon={ICONS[loan.kind]} tone="gain" />;
}
