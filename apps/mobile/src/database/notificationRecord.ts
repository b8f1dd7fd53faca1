/** A notification that is scheduled, or whose event the user has been shown. */
export interface NotificationRecord {
  timeMs: number;
  title: string;
  body: string;
}

export interface NotificationSettings {
  /** Whether the first complete download is recorded. Its work orders are not announced. */
  hasBaseline: boolean;
  isPromptDismissed: boolean;
}
