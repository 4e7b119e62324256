export { DebtsView } from './ui/DebtsView';
