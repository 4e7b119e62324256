export { ErrorBoundary } from '~/shared/ui';
export { AlertFormView as default } from '~/view/alerts';
