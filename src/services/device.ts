export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** An absent key maps to null. */
  getMany(keys: readonly string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Readonly<Record<string, string>>): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  getNow(): Date;
  /** Returns the current IANA time zone, which can change while the app runs. */
  getTimeZone(): string;
}

export interface Localization {
  /** Returns a BCP 47 tag with a region, such as `en-US`. */
  getLocale(): string;
  /** Returns an ISO 4217 code. */
  getCurrency(): string;
}

export interface Lifecycle {
  /** Also fires after a picker, prompt or purchase sheet. Returns the function that unsubscribes. */
  addResumeListener(listener: () => void): () => void;
  hideLaunchScreen(): Promise<void>;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /**
   * Calls `listener` once per incoming deep link, including the one that launched the app.
   * Returns the function that unsubscribes.
   */
  addUrlListener(listener: (url: string) => void): () => void;
}

export interface Clipboard {
  readText(): Promise<string>;
}

export interface Haptics {
  playLightImpact(): void;
}

export interface CrashReporter {
  /** Disabling deletes the log. The setting also applies at the next launch, before any call. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Never throws. `operation` is a constant that names what failed; it holds no user data. */
  recordError(error: unknown, operation: string): void;
  /** Resolves an empty string when nothing is recorded. */
  readLog(): Promise<string>;
}
