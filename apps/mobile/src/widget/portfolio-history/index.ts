export { PortfolioHistory } from './ui/PortfolioHistory';
