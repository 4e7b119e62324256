export { TransactionsView } from './ui/TransactionsView';
