import { comparePurchase, purchaseForm } from '@kesedar/core/purchase';
import type { CaseRunner } from '../runner';

interface PurchaseCase {
  cashPrice: string;
  part: string;
  parts: number;
}

export const run: CaseRunner<PurchaseCase> = ({ cashPrice, part, parts }) => {
  const purchase = purchaseForm.parse({ cashPrice, part, instalments: String(parts), earns: '' });
  return { monthlyRatePct: comparePurchase(purchase).monthlyRate };
};
