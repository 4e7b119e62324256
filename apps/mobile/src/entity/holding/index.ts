export {
  HOLDING_DISPLAYS,
  holdingDisplayOf,
  TRANSACTION_DISPLAYS,
  type HoldingDisplay,
  type TransactionDisplay,
} from './model/displays';
export {
  addTransaction,
  openFoundActions,
  openHoldingPage,
  useOpenHolding,
  type GivenTerms,
} from './model/links';
export { showPlace, useShownPlace } from './model/shownPlace';
export { useDayValues } from './model/useDayValues';
export { useFoundActions } from './model/useFoundActions';
export { depositName, toneOfFigure, useHoldingText } from './model/useHoldingText';
export {
  useAwaitingPrices,
  usePositions,
  useRoutedHolding,
  useValuation,
} from './model/useValuation';
export { ActionCard } from './ui/ActionCard';
export { DayMove } from './ui/DayMove';
export { FoundNotice } from './ui/FoundNotice';
export { GapNotices } from './ui/GapNotices';
export { HoldingRow } from './ui/HoldingRow';
export { HoldingTile } from './ui/HoldingTile';
export { PendingRatesRunner } from './ui/PendingRatesRunner';
export { PerCurrencyTiles } from './ui/PerCurrencyTiles';
export { PlaceRow } from './ui/PlaceRow';
export { ProfitSheet } from './ui/ProfitSheet';
export { SaleProceeds } from './ui/SaleProceeds';
export { TermFacts } from './ui/TermFacts';
export { TransactionRow } from './ui/TransactionRow';
