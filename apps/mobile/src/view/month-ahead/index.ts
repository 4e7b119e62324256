export { InHandView } from './ui/InHandView';
export { MonthAheadView } from './ui/MonthAheadView';
export { MonthChangeView } from './ui/MonthChangeView';
export { RegularFormView } from './ui/RegularFormView';
export { RegularsView } from './ui/RegularsView';
