export { ErrorBoundary } from '~/shared/ui';
export { PickDocumentView as default } from '~/view/import';
