export { MonthlyPayments } from './ui/MonthlyPayments';
