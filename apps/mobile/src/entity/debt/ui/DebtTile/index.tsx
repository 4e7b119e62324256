import type { Due } from '@kesedar/core/debt';
import { displayOf } from '../../model/table';

export function DebtTile({ of }: { of: Due }) {
  return displayOf(of).tileOf(of);
}
