export { ErrorBoundary } from '~/shared/ui';
export { RunningPlansView as default } from '~/view/card-form';
