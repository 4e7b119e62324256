import { z } from 'zod';
import type { Day } from '../calendar';
import { daySchema } from '../schema';

export interface DatedRule<Entry extends { from: Day }> {
  schema: () => z.ZodType<Entry[]>;
  shipped: Entry[];
  /** What `ruleOn` reads: the shipped entries until a newer table is adopted. */
  entries: Entry[];
}

const isOldestFirst = (entries: { from: Day }[]) =>
  entries.every(({ from }, index) => from > (entries[index - 1]?.from ?? ''));

/** Entries are oldest first. The first also stands for any earlier day. */
export function datedRule<Fields extends z.ZodRawShape>(
  fields: () => Fields,
  shipped: NoInfer<z.infer<z.ZodObject<Fields>> & { from: Day }>[]
) {
  type Entry = z.infer<z.ZodObject<Fields>> & { from: Day };
  const entry = () => z.object({ from: daySchema, ...fields() }) as unknown as z.ZodType<Entry>;
  const schema = () => entry().array().nonempty().refine(isOldestFirst, 'Not oldest first');
  return { schema, shipped, entries: shipped } as DatedRule<Entry>;
}

/** The entry in force on the day. Its `from` is the date that an estimate names. */
export const ruleOn = <Entry extends { from: Day }>({ entries }: DatedRule<Entry>, day: Day) =>
  entries.reduce((current, entry) => (entry.from <= day ? entry : current));
