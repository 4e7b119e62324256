import { priceAlertSchema } from '@kesedar/core/alert';
import { assetSchema } from '@kesedar/core/asset';
import { loanSchema } from '@kesedar/core/loan';
import { holdingSchema } from '@kesedar/core/portfolio';
import type { RecordData } from '@kesedar/core/record';
import { z } from 'zod';
import { alertWords } from '~/entity/alert';
import { assetName } from '~/entity/asset';
import { useLoanName } from '~/entity/debt';
import { useHoldingText } from '~/entity/holding';
import { useFormat } from '~/shared/format';

/** Calls a record of any kind what its own screen calls it. */
export function useRecordName() {
  const format = useFormat();
  const named = z.union([
    holdingSchema.transform(useHoldingText().name),
    loanSchema.transform(useLoanName()),
    assetSchema.transform(assetName),
    priceAlertSchema.transform(({ subject }) => alertWords(subject, format).name),
  ]);
  return (data: RecordData = {}) =>
    named.safeParse(data).data ??
    [data.name, data.person, data.description, data.bank].find((name) => typeof name === 'string');
}
