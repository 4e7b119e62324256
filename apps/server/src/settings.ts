import { z } from 'zod';

const webAddress = z.url({ protocol: /^https?$/ });
const nameList = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4100),
    DATA_DIR: z.string().default('.data'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    TRUSTED_PROXIES: nameList
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
      .default([]),
    REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(1200),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().includes('@').optional(),
    AI_BASE_URL: webAddress.optional(),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
    SOURCES_OFF: nameList.default([]),
    SOURCE_GATEWAY: webAddress.optional(),
    KUVEYT_TURK_ROUTE: z.hex().optional(),
  })
  .refine((settings) => !settings.SMTP_URL || settings.MAIL_FROM, {
    path: ['MAIL_FROM'],
    message: 'Needed when SMTP_URL is set',
  })
  .refine((settings) => !settings.AI_BASE_URL || settings.AI_MODEL, {
    path: ['AI_MODEL'],
    message: 'Needed when AI_BASE_URL is set',
  });

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** An empty value counts as unset, since that is how compose files pass a missing one. */
export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(`Bad setting. ${faults.join('; ')}`);
}
