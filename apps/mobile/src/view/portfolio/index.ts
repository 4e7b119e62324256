export { PortfolioView } from './ui/PortfolioView';
