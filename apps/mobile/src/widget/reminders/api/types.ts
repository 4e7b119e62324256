export interface ReminderRequest {
  /** The same for the same payment, so setting it again replaces it. */
  id: string;
  at: number;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

interface Permission {
  status: 'granted' | 'denied' | 'undetermined';
  canAskAgain: boolean;
}

/** The phone's local notifications. */
export interface Notifier {
  readPermission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** Makes the system's list equal to this one. */
  reconcile(wanted: readonly ReminderRequest[]): Promise<void>;
  /** Hears taps, also the one that started the app. Gives the way to stop. */
  onTap(open: (path: string) => void): () => void;
}
