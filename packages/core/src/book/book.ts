import {
  ENTITIES,
  withFields,
  type Entity,
  type Records,
  type RecordVersion,
  type Write,
} from '../record';
import { isEntity } from './reading';

/** Every record a user has that is not deleted. */
export type Book = Records<Entity>;

export const EMPTY_BOOK = Object.fromEntries(
  ENTITIES.map((entity): [Entity, readonly unknown[]] => [entity, []])
) as Book;

/** Untouched records and lists keep their identity, so what was derived from them stays cached. */
export function applyVersions(book: Book, versions: readonly RecordVersion[]): Book {
  const next: Record<Entity, readonly { id: string }[]> = { ...book };
  for (const entity of new Set(versions.map((version) => version.entity).filter(isEntity))) {
    const latest = new Map<string, RecordVersion>();
    for (const version of versions) if (version.entity === entity) latest.set(version.id, version);
    const written = [...latest.values()]
      .filter((version) => !version.deleted)
      .map(({ data, id, updatedAt }) => withFields(data, { id, updatedAt }));
    next[entity] = next[entity].filter((record) => !latest.has(record.id)).concat(written);
  }
  return next as Book;
}

/** The records as they would be after these writes, for a preview. */
export const bookAfter = (book: Book, writes: readonly Write[]) =>
  applyVersions(
    book,
    writes.map(({ entity, id, data }) => ({
      entity,
      id,
      updatedAt: '',
      deleted: !data,
      data: data ?? {},
    }))
  );
