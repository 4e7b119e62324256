export { ErrorBoundary } from '~/shared/ui';
export { PreviewView as default } from '~/view/import';
