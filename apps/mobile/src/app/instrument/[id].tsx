export { ErrorBoundary } from '~/shared/ui';
export { InstrumentView as default } from '~/view/instrument';
