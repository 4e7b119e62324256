export { InstalmentView } from './ui/InstalmentView';
export { LoanClosingView } from './ui/LoanClosingView';
export { LoanFormView } from './ui/LoanFormView';
export { LoanView } from './ui/LoanView';
export { PrepaymentView } from './ui/PrepaymentView';
