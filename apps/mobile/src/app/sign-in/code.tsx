export { ErrorBoundary } from '~/shared/ui';
export { CodeView as default } from '~/view/sign-in';
