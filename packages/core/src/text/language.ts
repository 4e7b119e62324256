import { z } from 'zod';

export const languageSchema = z.enum(['tr', 'en']);
export type Language = z.infer<typeof languageSchema>;
