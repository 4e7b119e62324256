// Parents and children, for every kind alike. An id names one record whatever its kind.
import { z } from 'zod';
import {
  ENTITIES,
  remove,
  type Entity,
  type RecordChange,
  type RecordData,
  type RecordVersion,
  type Write,
} from '../record';
import type { Book } from './book';
import { PARENT_FIELDS } from './schemas';

export const parentFieldsOf = (entity: Entity): readonly string[] => PARENT_FIELDS[entity];

export const parentIdsOf = (entity: Entity, data: RecordData | null) =>
  parentFieldsOf(entity)
    .map((field) => data?.[field])
    .filter((id) => typeof id === 'string');

/** The records that have a parent among those asked for. */
export const childrenOf = (book: Book, isWanted: (parentId: string) => boolean) =>
  ENTITIES.flatMap((entity) => {
    const records: readonly (RecordData & { id: string })[] = book[entity];
    return records
      .filter((data) => parentIdsOf(entity, data).some(isWanted))
      .map((data) => ({ entity, id: data.id, data }));
  });

export function planFamilyRemoval(book: Book, entity: Entity, id: string): Write[] {
  const gone = new Map<string, Write>();
  for (let next = [{ entity, id }]; next.length > 0;) {
    for (const record of next) gone.set(record.id, remove(record.entity, record.id));
    next = childrenOf(book, (parent) => gone.has(parent)).filter((child) => !gone.has(child.id));
  }
  return [...gone.values()];
}

/** The ids of a deleted record's children, by the parent that each was filed under instead. */
const forwardingSchema = z.record(z.string(), z.array(z.string())).catch({});
export type Forwarding = z.infer<typeof forwardingSchema>;

export const forwardingIn = ({ data }: RecordVersion) => forwardingSchema.parse(data.movedTo ?? {});

/** For each parent that these changes delete, where they move its children. */
export function forwardingsOf(changes: readonly RecordChange[]) {
  const deleted = new Set(changes.filter(({ after }) => !after).map(({ id }) => id));
  const forwardings = new Map<string, Forwarding>();
  for (const { entity, id, before, after } of changes) {
    for (const field of parentFieldsOf(entity)) {
      const [from, to] = [before?.[field], after?.[field]];
      if (typeof from !== 'string' || !deleted.has(from)) continue;
      const forwarding = forwardings.get(from) ?? {};
      if (typeof to === 'string' && to !== from) (forwarding[to] ??= []).push(id);
      forwardings.set(from, forwarding);
    }
  }
  return forwardings;
}
