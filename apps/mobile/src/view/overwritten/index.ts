export { OverwrittenView } from './ui/OverwrittenView';
