export const ReminderSettings = (_props: Record<string, unknown>) => null;
export const ReminderRunner = (_props: Record<string, unknown>) => null;
