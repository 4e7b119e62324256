export { DebtFreeView } from './ui/DebtFreeView';
