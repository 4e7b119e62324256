export { ErrorBoundary } from '~/shared/ui';
export { AlertsView as default } from '~/view/alerts';
