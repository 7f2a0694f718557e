/** Android reports `denied` before it has been asked. */
export type Permission = 'granted' | 'denied' | 'unasked';

export type Notice = {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Handed to `onPress`, as in `{ wishId }`. */
  data: Record<string, string>;
};

export type Reminder = Notice & { at: number };

export type Notifications = {
  permission: () => Promise<Permission>;
  request: () => Promise<Permission>;
  /** Null in a browser, which cannot open its own settings. */
  openSettings: (() => Promise<void>) | null;
  /** False where Android may hold a reminder back until exact alarms are allowed. */
  isPunctual: () => Promise<boolean>;
  openAlarmSettings: () => Promise<void>;
  /** Shows nothing without permission. */
  show: (notice: Notice) => Promise<void>;
  /** How many future reminders the platform keeps. */
  reminderLimit: number;
  /** Makes these the only reminders. One whose time has passed is kept, but never raised anew. */
  setReminders: (reminders: readonly Reminder[]) => Promise<void>;
  /** Takes away everything, shown or pending. */
  clear: () => Promise<void>;
  /** Hears presses on notices whose data has `key`, also the one that launched the app. */
  onPress: (key: string, listener: (value: string) => void) => () => void;
};
