import { z } from 'zod';
import type { Day } from '../calendar';
import { dayField, kurusField, labelField, optionalField } from '../form';
import { put, repeatableId, type FieldsOf, type Write } from '../record';
import { ASSET_KINDS } from './records';

export const assetForm = z.object({
  kind: z.enum(ASSET_KINDS),
  name: labelField.transform((name) => name || undefined),
});

export const estimateForm = (today: Day) =>
  z.object({
    value: kurusField({ allowZero: true }),
    stateShare: optionalField(kurusField({ allowZero: true })),
    date: dayField({ notAfter: today }),
  });

export const newAssetForm = (today: Day) => assetForm.extend(estimateForm(today).shape);

export const planNewAsset = (
  id: string,
  {
    kind,
    name,
    value,
    stateShare,
    date,
  }: FieldsOf<'Asset'> & Omit<FieldsOf<'AssetEstimate'>, 'assetId'>
): Write[] => [
  put('Asset', { id, kind, name }),
  put('AssetEstimate', {
    id: repeatableId('AssetEstimate', id),
    assetId: id,
    date,
    value,
    stateShare: kind === 'pension' ? stateShare : undefined,
  }),
];
