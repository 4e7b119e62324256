export { ErrorBoundary } from '~/shared/ui';
export { RepaymentView as default } from '~/view/person';
