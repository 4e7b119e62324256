export { BalanceSideField } from './ui/BalanceSideField';
export { CardFields } from './ui/CardFields';
export { InstalmentsField } from './ui/InstalmentsField';
