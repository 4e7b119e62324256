export { MovementView } from './ui/MovementView';
export { OverdraftFormView } from './ui/OverdraftFormView';
export { OverdraftView } from './ui/OverdraftView';
