import { z } from 'zod';

export const docTypeSchema = z.enum(['cardStatement', 'midPeriod', 'fundTx', 'metalReceipt']);
export type DocType = z.infer<typeof docTypeSchema>;
