export { ErrorBoundary } from '~/shared/ui';
export { RowView as default } from '~/view/import';
