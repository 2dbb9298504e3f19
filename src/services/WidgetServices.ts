import type { Unsubscribe } from './System';

/** Stores the JSON of a `WidgetSnapshot` where widgets and shortcuts can read it while the app is not running. */
export interface WidgetPublisher {
  /** Returns the JSON published last, or `null` if there is none. */
  readSnapshot(): Promise<string | null>;
  /** Stores `snapshotJson` and redraws the widgets. */
  publishSnapshot(snapshotJson: string): Promise<void>;
}

/** The URLs with which the system opens the app. The newest one stays pending until it is consumed. */
export interface LinkSource {
  /** Returns the pending URL and clears it, so that a reload or a remount does not follow it again. */
  consumePendingUrl(): string | null;
  onUrlReceived(listener: () => void): Unsubscribe;
}

export interface WidgetServices {
  widgetPublisher: WidgetPublisher;
  linkSource: LinkSource;
}
