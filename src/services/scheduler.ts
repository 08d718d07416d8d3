export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface Scheduler {
  /** Replaces a pending notification with the same `id`. `title` and `body` are plain text. */
  schedule(id: string, date: Date, title: string, body: string): Promise<void>;
  cancel(ids: readonly string[]): Promise<void>;
  cancelAll(): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Prompts when the system still allows a prompt. */
  requestPermission(): Promise<NotificationPermission>;
  /** Android reports `denied` before the first prompt. */
  getPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /**
   * Calls `listener` once per tapped notification, including a tap that launched the app or
   * preceded this call. Returns the function that unsubscribes.
   */
  addPressListener(listener: (notificationId: string) => void): () => void;
}
