export { PurchaseView } from './ui/PurchaseView';
