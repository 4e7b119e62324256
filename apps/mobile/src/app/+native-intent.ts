/** The system opens this address for a file shared to the app. Each share gets a new mark. */
export const redirectSystemPath = ({ path }: { path: string }) =>
  path.endsWith('://expo-sharing') ? `/import?shared=${Date.now()}` : path;
