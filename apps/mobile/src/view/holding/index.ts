export { HoldingView } from './ui/HoldingView';
