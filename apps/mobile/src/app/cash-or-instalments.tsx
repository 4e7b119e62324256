export { ErrorBoundary } from '~/shared/ui';
export { PurchaseView as default } from '~/view/purchase';
