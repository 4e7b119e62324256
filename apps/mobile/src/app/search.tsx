export { ErrorBoundary } from '~/shared/ui';
export { SearchView as default } from '~/view/markets';
