import type { Permission } from './permission';

export interface ScheduledNotification {
  id: string;
  /** Milliseconds since the Unix epoch. Must be in the future. */
  fireAtMs: number;
  title: string;
  body: string;
}

export interface Notifications {
  /** Android reports `denied` before the first request too. */
  readonly permission: Permission;
  /** The platform's limit on pending notifications for the whole app. */
  readonly maxPendingCount: number;
  listPending(): Promise<ScheduledNotification[]>;
  /** Replaces a pending notification that has the same id. */
  schedule(notification: ScheduledNotification): Promise<void>;
  /** Removes pending and already delivered notifications. */
  cancel(ids: string[]): Promise<void>;
  /**
   * Reports the id of each tapped notification, including the one that launched
   * the app. Returns the function that unsubscribes `listener`.
   */
  subscribeToPresses(listener: (id: string) => void): () => void;
}
