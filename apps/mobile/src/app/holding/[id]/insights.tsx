export { ErrorBoundary } from '~/shared/ui';
export { HoldingInsightsView as default } from '~/view/insights';
