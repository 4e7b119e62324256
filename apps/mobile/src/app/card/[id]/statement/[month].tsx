export { ErrorBoundary } from '~/shared/ui';
export { StatementView as default } from '~/view/card';
