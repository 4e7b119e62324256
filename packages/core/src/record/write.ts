import type { Entity, FieldsOf } from './entities';
import type { RecordChange, RecordData } from './version';

/** The fields a record should have from now on. `null` deletes it. */
export interface Write {
  entity: Entity;
  id: string;
  data: RecordData | null;
  automatic?: boolean;
}

export const put = <E extends Entity>(entity: E, record: FieldsOf<E> & { id: string }): Write => ({
  entity,
  id: record.id,
  data: record,
});

export const remove = (entity: Entity, id: string): Write => ({ entity, id, data: null });

/** Marks a write that the app makes by itself. It never beats a user's edit on another device. */
export const automatic = (write: Write): Write => ({ ...write, automatic: true });

export const reversalOf = (changes: readonly RecordChange[]): Write[] =>
  changes.map(({ entity, id, before }) => ({ entity, id, data: before }));
