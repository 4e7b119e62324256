export { ErrorBoundary } from '~/shared/ui';
export { NetWorthView as default } from '~/view/net-worth';
