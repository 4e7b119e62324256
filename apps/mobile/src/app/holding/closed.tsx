export { ErrorBoundary } from '~/shared/ui';
export { ClosedPositionsView as default } from '~/view/portfolio';
