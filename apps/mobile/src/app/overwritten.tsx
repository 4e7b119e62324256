export { ErrorBoundary } from '~/shared/ui';
export { OverwrittenView as default } from '~/view/overwritten';
