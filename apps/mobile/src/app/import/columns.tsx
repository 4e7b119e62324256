export { ErrorBoundary } from '~/shared/ui';
export { ColumnsView as default } from '~/view/import';
