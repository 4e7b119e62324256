export { MarketsView } from './ui/MarketsView';
export { SearchView } from './ui/SearchView';
