export { EditCardView } from './ui/EditCardView';
export { NewCardView } from './ui/NewCardView';
export { PaymentFormView } from './ui/PaymentFormView';
export { PrintedFormView } from './ui/PrintedFormView';
export { RunningPlansView } from './ui/RunningPlansView';
export { SpendFormView } from './ui/SpendFormView';
export { SplitFormView } from './ui/SplitFormView';
