export {
  emailSchema,
  loginRequestSchema,
  refreshRequestSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
  signInCodeSchema,
  tokensSchema,
  type Tokens,
} from './account';
export { correctedTime, restampEdits, type ClockCorrection } from './clock';
export { mergeChanges, supersedes, type WrittenCopy } from './merge';
export { orphansOf, planAdoptions, type Remains } from './orphans';
export { differingFields, isLost, lostFields, planPutBack, recordsById } from './overruled';
export { runSyncRound, type SyncStore } from './round';
export type { Settlement } from './settlement';
export {
  firstPage,
  SYNC_LIMITS,
  SYNC_PROTOCOL,
  syncReplySchema,
  syncRequestSchema,
  type SyncRefusal,
  type SyncReply,
  type SyncRequest,
} from './wire';
