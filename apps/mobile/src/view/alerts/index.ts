export { AlertFormView } from './ui/AlertFormView';
export { AlertsView } from './ui/AlertsView';
