// What this release makes of a record that a later one may have written.
import { isEqual } from 'es-toolkit';
import {
  ENTITIES,
  ownFields,
  Refusal,
  type Entity,
  type RecordData,
  type RecordVersion,
} from '../record';
import { RECORD_SCHEMAS } from './schemas';

const KNOWN = new Set<string>(ENTITIES);

export const isEntity = (name: string): name is Entity => KNOWN.has(name);

/** Nearly every record is flat and comes through unchanged, which is quick to see. */
function isKeptWhole(data: RecordData, known: RecordData) {
  const names = Object.keys(known);
  const isSame =
    names.length === Object.keys(data).length && names.every((name) => known[name] === data[name]);
  return isSame || isEqual(known, ownFields(data));
}

/** `partly` has fields that this release lacks. `none` is kept out of the Book. */
export function readingOf({ entity, data }: Pick<RecordVersion, 'entity' | 'data'>) {
  const known = isEntity(entity) && RECORD_SCHEMAS[entity]().safeParse(data).data;
  if (!known) return 'none';
  return isKeptWhole(data, known) ? 'whole' : 'partly';
}

/** The parts of a record that this release cannot read. An edit that would drop one is refused. */
export function unreadFields(entity: Entity, stored: RecordData, edited: RecordData): RecordData {
  const known: RecordData = RECORD_SCHEMAS[entity]().parse(stored);
  const unread = Object.entries(ownFields(stored)).filter(
    ([name, value]) => !isEqual(value, known[name])
  );
  if (unread.some(([name]) => !isEqual(edited[name], known[name])))
    throw new Refusal('newer_record');
  return Object.fromEntries(unread);
}
