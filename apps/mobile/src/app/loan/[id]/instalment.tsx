export { ErrorBoundary } from '~/shared/ui';
export { InstalmentView as default } from '~/view/loan';
