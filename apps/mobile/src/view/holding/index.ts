export { ActionsView } from './ui/ActionsView';
export { HoldingView } from './ui/HoldingView';
