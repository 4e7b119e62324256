export const QuoteRunner = (_props: Record<string, unknown>) => null;
