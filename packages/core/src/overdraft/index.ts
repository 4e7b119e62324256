export { movementsOf, removalFault, usageAfter, type MovementEntry } from './entry';
export * from './forms';
export { overdraftEstimate, type OverdraftEstimate } from './interest';
export {
  INTEREST_KINDS,
  isInterest,
  isInterestKind,
  MOVEMENT_KINDS,
  type Movement,
  type MovementKind,
} from './log';
export { withRateSince } from './rates';
export * from './records';
export * from './usage';
export * from './writes';
