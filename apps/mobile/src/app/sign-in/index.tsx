export { ErrorBoundary } from '~/shared/ui';
export { EmailView as default } from '~/view/sign-in';
