// What this release makes of a record that a later one may have written.
import { isEqual } from 'es-toolkit';
import { ownFields, Refusal, type Entity, type RecordData, type RecordVersion } from '../record';
import { RECORD_SCHEMAS } from './schemas';

const KNOWN = new Set(Object.keys(RECORD_SCHEMAS));

export const isEntity = (name: string): name is Entity => KNOWN.has(name);

/** `partly` has fields that this release lacks. `none` is kept out of the Book. */
export function readingOf({ entity, data }: Pick<RecordVersion, 'entity' | 'data'>) {
  const known = isEntity(entity) && RECORD_SCHEMAS[entity].safeParse(data).data;
  if (!known) return 'none';
  return isEqual(known, ownFields(data)) ? 'whole' : 'partly';
}

/** The parts of a record that this release cannot read. An edit that would drop one is refused. */
export function unreadFields(entity: Entity, stored: RecordData, edited: RecordData): RecordData {
  const known: RecordData = RECORD_SCHEMAS[entity].parse(stored);
  const unread = Object.entries(ownFields(stored)).filter(
    ([name, value]) => !isEqual(value, known[name])
  );
  if (unread.some(([name]) => !isEqual(edited[name], known[name])))
    throw new Refusal('newer_record');
  return Object.fromEntries(unread);
}
