export const PortfolioHistory = (_props: Record<string, unknown>) => null;
