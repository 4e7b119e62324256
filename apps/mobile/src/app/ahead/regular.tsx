export { ErrorBoundary } from '~/shared/ui';
export { RegularFormView as default } from '~/view/month-ahead';
