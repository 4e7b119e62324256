export { ErrorBoundary } from '~/shared/ui';
export { PortfolioView as default } from '~/view/portfolio';
