export { SheetPanel } from '../Sheet/SheetPanel';
export { ScrubArea } from '../TrendChart/ScrubArea';
