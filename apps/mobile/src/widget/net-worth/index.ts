export const NetWorthCard = (_props: Record<string, unknown>) => null;
