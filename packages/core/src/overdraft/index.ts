export { movementsOf, removalFault, usageAfter, type MovementEntry } from './entry';
export { movementForm, overdraftCostForm, overdraftForm } from './forms';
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
export {
  overdraftDrawSchema,
  overdraftInterestSchema,
  overdraftSchema,
  type Overdraft,
} from './records';
export { overdraftUsages, type OverdraftUsage } from './usage';
export {
  planEntry,
  planMovement,
  planMovementRemoval,
  planOverdraft,
  planOverdraftRemoval,
} from './writes';
