import { z } from 'zod';

export const CURRENCIES = ['TRY', 'USD', 'EUR'] as const;
export const currencySchema = z.enum(CURRENCIES);
export type Currency = z.infer<typeof currencySchema>;
