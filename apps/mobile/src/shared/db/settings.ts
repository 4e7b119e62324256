import { sheetColumnsSchema } from '@kesedar/core/document';
import { MAX_LEAD_DAYS } from '@kesedar/core/reminder';
import { currencySchema, languageSchema } from '@kesedar/core/schema';
import { z } from 'zod';
import type { DeviceDb } from './connection';
import { settingsRow } from './tables';

/** The settings that a backup carries. */
export const preferencesSchema = z.object({
  displayCurrency: currencySchema,
  language: z.enum(['system', ...languageSchema.options]),
  theme: z.enum(['system', 'light', 'dark']),
  reminderLeadDays: z.int().min(0).max(MAX_LEAD_DAYS),
  favourites: z.array(z.string()),
});

const settingsSchema = preferencesSchema.extend({
  amountsHidden: z.boolean(),
  /** Multiplies the phone's own text size. */
  textSize: z.number().min(1).max(2),
  appLock: z.boolean(),
  welcomed: z.boolean(),
  unfinished: z.enum(['import', 'restore']).optional(),
  importConsented: z.boolean(),
  /** Which column is which, for the sheets whose columns the user had to name. */
  sheetColumns: z.array(z.lazy(() => sheetColumnsSchema)),
  session: z
    .object({
      userId: z.string(),
      email: z.string(),
      accessToken: z.string(),
      refreshToken: z.string(),
    })
    .optional(),
  /** Who was signed in last. What is written while signed out is theirs. */
  lastEmail: z.string().optional(),
  /** The server ended the session, and the user has not acknowledged that. */
  sessionEnded: z.boolean().optional(),
  clock: z.object({ offset: z.number(), at: z.number() }).optional(),
  /** Whose account the records here were last synced with. It outlives signing out. */
  sync: z
    .object({
      userId: z.string(),
      email: z.string(),
      cursor: z.string().nullable(),
      syncedAt: z.string().optional(),
      /** Someone else who has written to them since. */
      visitor: z.string().optional(),
      /** The account was deleted, so these records are the only copy. */
      closed: z.boolean().optional(),
    })
    .optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export async function storeSettings(db: DeviceDb, settings: Settings) {
  await db.update(settingsRow).set({ data: settingsSchema.parse(settings) });
}
