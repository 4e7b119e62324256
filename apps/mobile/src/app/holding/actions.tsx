export { ErrorBoundary } from '~/shared/ui';
export { ActionsView as default } from '~/view/holding';
