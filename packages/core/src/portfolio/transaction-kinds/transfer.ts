import { differenceBy } from 'es-toolkit';
import { z } from 'zod';
import { decimalField, labelField } from '../../form';
import { instrumentIdSchema } from '../../schema';
import { holdingIdOf } from '../holding-keys';
import { HOLDING_TYPES } from '../names';
import type { HoldingKey } from '../records';
import { unitsOf, type TransactionRules } from './rules';

const destinationFields = () =>
  z.object({ instrumentId: instrumentIdSchema, toType: z.enum(HOLDING_TYPES), toBank: labelField });

export const destinationOf = (
  fields: z.infer<ReturnType<typeof destinationFields>>
): HoldingKey => ({
  type: fields.toType,
  instrumentId: fields.instrumentId,
  bank: fields.toBank.trim(),
});

/** Filed under the holding that the units leave. It is a step of both holdings. */
export const transfer: TransactionRules = {
  flow: 'none',
  price: 'none',
  fields: () =>
    destinationFields()
      .extend({ quantity: decimalField() })
      .transform((fields) => ({
        side: 'transfer' as const,
        currency: 'TRY' as const,
        quantity: fields.quantity,
        toHoldingId: holdingIdOf(destinationOf(fields)),
      })),
  apply(transaction, source, ledgerOf) {
    const destination = ledgerOf(transaction.toHoldingId ?? transaction.holdingId);
    if (destination === source) return source.record(transaction);
    source.moveTo(destination, unitsOf(transaction));
    destination.splits.push(...differenceBy(source.splits, destination.splits, ({ date }) => date));
    source.record(transaction);
    destination.record(transaction);
  },
};
