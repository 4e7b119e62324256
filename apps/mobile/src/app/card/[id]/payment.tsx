export { ErrorBoundary } from '~/shared/ui';
export { PaymentFormView as default } from '~/view/card-form';
