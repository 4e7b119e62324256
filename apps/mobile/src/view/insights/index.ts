export { HoldingInsightsView, PortfolioInsightsView } from './ui/InsightsViews';
