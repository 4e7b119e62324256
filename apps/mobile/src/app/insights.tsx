export { ErrorBoundary } from '~/shared/ui';
export { PortfolioInsightsView as default } from '~/view/insights';
