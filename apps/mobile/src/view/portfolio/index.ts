export { ClosedPositionsView } from './ui/ClosedPositionsView';
export { PortfolioView } from './ui/PortfolioView';
