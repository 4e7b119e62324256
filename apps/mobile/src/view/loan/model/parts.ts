import { feesIn, type InstalmentParts } from '@kesedar/core/loan';
import { compact } from 'es-toolkit';

/** The parts worth listing: an untaxed instalment, such as a housing loan's, has only two. */
export function partsOf(parts: InstalmentParts) {
  const fees = feesIn(parts);
  const amounts = { ...parts, fees, waived: fees };
  const taxed = parts.kkdf + parts.bsmv > 0;
  const names = compact([
    'principal',
    'interest',
    taxed && 'kkdf',
    taxed && 'bsmv',
    fees > 0 && 'fees',
    fees < 0 && 'waived',
  ] as const);
  return names.map((name) => ({ name, amount: amounts[name] }));
}
