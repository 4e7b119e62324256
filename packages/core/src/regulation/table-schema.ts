import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { daySchema } from '../schema';
import { RULES } from './tables';

type Schemas = { [Name in keyof typeof RULES]: ReturnType<(typeof RULES)[Name]['schema']> };

/** Any rule may be absent, since the server can be an older release than the app. */
export const ruleTableSchema = z
  .object(mapValues(RULES, (rule) => rule.schema()) as Schemas)
  .partial()
  .extend({ revised: daySchema.describe('When the table was last checked against the law') });
export type RuleTable = z.infer<typeof ruleTableSchema>;
