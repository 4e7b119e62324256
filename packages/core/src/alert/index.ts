export {
  alertsMet,
  alertsToRing,
  isMet,
  productOf,
  readingOf,
  waitingAlerts,
  watchedBy,
  type Reading,
  type Watched,
} from './check';
export { alertFormSchema, percentToLevel, watchedIn } from './form';
export { awaitsIncreases, inTodaysShares } from './increases';
export type { AlertMarket } from './market';
export {
  priceAlertSchema,
  QUOTE_ALERT_KINDS,
  QUOTE_SIDES,
  type AlertTerms,
  type PriceAlert,
} from './records';
