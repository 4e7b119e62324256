export { ErrorBoundary } from '~/shared/ui';
export { PersonDebtFormView as default } from '~/view/person';
