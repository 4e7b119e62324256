export { ErrorBoundary } from '~/shared/ui';
export { MarketsView as default } from '~/view/markets';
