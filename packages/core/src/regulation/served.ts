// The table as it travels from the server to a device, and how either takes in a newer one.
import { isEqual, mapValues } from 'es-toolkit';
import { z } from 'zod';
import { daySchema, type Day } from '../calendar';
import type { DatedRule } from './dated-rule';
import { REVISED, RULES } from './tables';

type Rules = typeof RULES;
type RuleName = keyof Rules;
type Each<Part extends keyof Rules[RuleName]> = { [Name in RuleName]: Rules[Name][Part] };

const each = <Part extends keyof Rules[RuleName]>(part: Part) =>
  mapValues(RULES, (rule) => rule[part]) as Each<Part>;

/** Any rule may be absent, since the server can be an older release than the app. */
export const ruleTableSchema = z
  .object(each('schema'))
  .partial()
  .extend({ revised: daySchema.describe('When the table was last checked against the law') });
export type RuleTable = z.infer<typeof ruleTableSchema>;

/** The table that `ruleOn` reads. */
export const ruleTable = () => ({ revised: REVISED, ...each('entries') });

/**
 * Makes `ruleOn` read the newest of this table and the shipped one: the later revised, followed by
 * any entries of the other that come after its last. Returns whether any rule changed.
 */
export function adoptRules(table: RuleTable) {
  const before = each('entries');
  for (const name of Object.keys(RULES) as RuleName[]) {
    const rule: DatedRule<{ from: Day }> = RULES[name];
    const given = table[name] ?? [];
    const [believed, other] =
      table.revised >= REVISED ? [given, rule.shipped] : [rule.shipped, given];
    const end = believed.at(-1)?.from ?? '';
    rule.entries = [...believed, ...other.filter(({ from }) => from > end)];
  }
  return !isEqual(before, each('entries'));
}
