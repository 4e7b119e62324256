export { ErrorBoundary } from '~/shared/ui';
export { CompareView as default } from '~/view/compare';
