export { PersonDebtFormView } from './ui/PersonDebtFormView';
export { PersonDebtView } from './ui/PersonDebtView';
export { RepaymentView } from './ui/RepaymentView';
