export { ErrorBoundary } from '~/shared/ui';
export { EditCardView as default } from '~/view/card-form';
