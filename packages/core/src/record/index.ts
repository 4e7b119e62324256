export { ENTITIES, type Entity, type FieldsOf, type Records, type RecordSchemas } from './entities';
export {
  importMarks,
  labelSchema,
  MAX_LABEL_LENGTH,
  recordIdSchema,
  repeatableId,
  withFields,
  type Stored,
} from './fields';
export {
  areOneAct,
  automaticUpdatedAt,
  knowsOf,
  lineageFrom,
  lineageSchema,
  nextUpdatedAt,
  withDraft,
  withoutPast,
  type HeldVersion,
  type Lineage,
  type QueuedVersion,
  type Unsent,
} from './lineage';
export { paymentSchema, type Payment } from './payment';
export { Refusal } from './refusal';
export {
  byRecordKey,
  liveData,
  ownFields,
  recordChangeSchema,
  recordDataSchema,
  recordKey,
  recordVersionSchema,
  type RecordChange,
  type RecordData,
  type RecordName,
  type RecordVersion,
} from './version';
export { automatic, put, remove, reversalOf, type Write } from './write';
