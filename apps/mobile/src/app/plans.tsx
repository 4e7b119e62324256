export { ErrorBoundary } from '~/shared/ui';
export { PlansView as default } from '~/view/card';
