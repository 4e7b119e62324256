export { TIMELINE_RANGES, timelineDays, type TimelineRange } from './days';
export { closesCharted, portfolioTimeline, type TimelinePoint } from './series';
export { planSnapshot } from './snapshots';
