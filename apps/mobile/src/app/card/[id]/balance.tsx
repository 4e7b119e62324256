export { ErrorBoundary } from '~/shared/ui';
export { CardView as default } from '~/view/card';
