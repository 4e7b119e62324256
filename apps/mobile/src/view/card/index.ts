export { CardView } from './ui/CardView';
export { PlansView } from './ui/PlansView';
export { StatementView } from './ui/StatementView';
