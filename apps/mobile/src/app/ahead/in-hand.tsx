export { ErrorBoundary } from '~/shared/ui';
export { InHandView as default } from '~/view/month-ahead';
