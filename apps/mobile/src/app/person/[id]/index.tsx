export { ErrorBoundary } from '~/shared/ui';
export { PersonDebtView as default } from '~/view/person';
