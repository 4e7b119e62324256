export { ErrorBoundary } from '~/shared/ui';
export { SettingsView as default } from '~/view/settings';
