export { InstrumentView } from './ui/InstrumentView';
