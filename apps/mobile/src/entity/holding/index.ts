export const PendingRatesRunner = (_props: Record<string, unknown>) => null;
