export { ErrorBoundary } from '~/shared/ui';
export { MonthChangeView as default } from '~/view/month-ahead';
