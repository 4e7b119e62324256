import { z } from 'zod';
import { languageSchema } from '../schema';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const signInCodeSchema = z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);

export const loginRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema.optional(),
  language: languageSchema.optional().describe('The language of the mail.'),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string() });

export const tokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;
