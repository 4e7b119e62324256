export const AccountSettings = (_props: Record<string, unknown>) => null;
export const DataRemoval = (_props: Record<string, unknown>) => null;
export const SyncRunner = (_props: Record<string, unknown>) => null;
