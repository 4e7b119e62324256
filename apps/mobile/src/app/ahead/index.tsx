export { ErrorBoundary } from '~/shared/ui';
export { MonthAheadView as default } from '~/view/month-ahead';
