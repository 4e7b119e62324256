export { ErrorBoundary } from '~/shared/ui';
export { SplitFormView as default } from '~/view/card-form';
