export interface Message {
  /** The same for the same payment or alert, so setting it again replaces it. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export interface ReminderRequest extends Message {
  at: number;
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
  /** Rings a price alert at once. It never joins the list, so reminders and alerts leave each other be. */
  ringAlert(message: Message): Promise<void>;
  /** Hears taps, also the one that started the app. Gives the way to stop. */
  onTap(open: (path: string) => void): () => void;
}
