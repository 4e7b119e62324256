import { z } from 'zod';
import { daySchema } from '../calendar';
import { decimalSchema } from '../money';

export const portfolioSnapshotSchema = z.object({
  date: daySchema,
  valueTry: decimalSchema,
  costTry: decimalSchema,
});
