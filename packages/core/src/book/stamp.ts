import { omit } from 'es-toolkit';
import {
  nextUpdatedAt,
  recordKey,
  type Entity,
  type RecordChange,
  type RecordData,
  type RecordVersion,
  type Write,
} from '../record';
import { RECORD_SCHEMAS } from './schemas';

/** Checks the fields, and carries over any that a later release added. */
function storableData(entity: Entity, data: RecordData, before: RecordData | null): RecordData {
  const schema = RECORD_SCHEMAS[entity];
  const merged = { ...omit(before ?? {}, Object.keys(schema.shape)), ...schema.parse(data) };
  // Through JSON, so that what stays in memory equals what is read back from disk.
  return JSON.parse(JSON.stringify(merged)) as RecordData;
}

/** Turns writes into the versions that replace the stored ones. A record's last write counts. */
export function stampWrites(
  writes: readonly Write[],
  stored: readonly RecordVersion[],
  now: number
) {
  const storedByKey = new Map(stored.map((version) => [recordKey(version), version]));
  const versions: RecordVersion[] = [];
  const changes: RecordChange[] = [];
  for (const [key, { entity, id, data }] of new Map(writes.map((w) => [recordKey(w), w]))) {
    const replaced = storedByKey.get(key);
    const before = replaced && !replaced.deleted ? replaced.data : null;
    const after = data && storableData(entity, data, before);
    if (!before && !after) continue;
    const updatedAt = nextUpdatedAt(now, replaced?.updatedAt);
    versions.push({ entity, id, updatedAt, deleted: !after, data: after ?? {} });
    changes.push({ entity, id, before, after });
  }
  return { versions, changes };
}
