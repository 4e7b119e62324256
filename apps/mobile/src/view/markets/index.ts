export { MarketsView } from './ui/MarketsView';
