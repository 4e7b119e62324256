export { BalanceView } from './ui/BalanceView';
export { EditHoldingView } from './ui/EditHoldingView';
export { ManualPriceView } from './ui/ManualPriceView';
export { NewHoldingView } from './ui/NewHoldingView';
export { TransactionView } from './ui/TransactionView';
