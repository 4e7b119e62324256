// The table as it travels from the server to a device, and how either takes in a newer one.
import { isEqual, mapValues } from 'es-toolkit';
import type { Day } from '../calendar';
import type { DatedRule } from './dated-rule';
import type { RuleTable } from './table-schema';
import { REVISED, RULES } from './tables';

type Rules = typeof RULES;
type RuleName = keyof Rules;

const entriesInForce = () =>
  mapValues(RULES, ({ entries }) => entries) as { [Name in RuleName]: Rules[Name]['entries'] };

/** The table that `ruleOn` reads. */
export const ruleTable = () => ({ revised: REVISED, ...entriesInForce() });

/**
 * Makes `ruleOn` read the newest of this table and the shipped one: the later revised, followed by
 * any entries of the other that come after its last. Returns whether any rule changed.
 */
export function adoptRules(table: RuleTable) {
  const before = entriesInForce();
  for (const name of Object.keys(RULES) as RuleName[]) {
    const rule: DatedRule<{ from: Day }> = RULES[name];
    const given = table[name] ?? [];
    const [believed, other] =
      table.revised >= REVISED ? [given, rule.shipped] : [rule.shipped, given];
    const end = believed.at(-1)?.from ?? '';
    rule.entries = [...believed, ...other.filter(({ from }) => from > end)];
  }
  return !isEqual(before, entriesInForce());
}
