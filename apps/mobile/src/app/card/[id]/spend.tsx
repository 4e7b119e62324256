export { ErrorBoundary } from '~/shared/ui';
export { SpendFormView as default } from '~/view/card-form';
