export { CalendarView } from './ui/CalendarView';
