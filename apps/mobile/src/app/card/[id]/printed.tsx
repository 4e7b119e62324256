export { ErrorBoundary } from '~/shared/ui';
export { PrintedFormView as default } from '~/view/card-form';
