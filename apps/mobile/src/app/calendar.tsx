export { ErrorBoundary } from '~/shared/ui';
export { CalendarView as default } from '~/view/calendar';
