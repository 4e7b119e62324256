export { ErrorBoundary } from '~/shared/ui';
export { NewCardView as default } from '~/view/import';
