export { useAlertMarket } from './model/useAlertMarket';
export { alertWords, useAlertWords } from './model/words';
export * from './ui/AlertRow';
export * from './ui/AlertRunner';
export * from './ui/AlertsOn';
