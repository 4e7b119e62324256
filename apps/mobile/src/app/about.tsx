export { ErrorBoundary } from '~/shared/ui';
export { AboutView as default } from '~/view/about';
