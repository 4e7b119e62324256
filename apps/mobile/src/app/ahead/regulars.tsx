export { ErrorBoundary } from '~/shared/ui';
export { RegularsView as default } from '~/view/month-ahead';
