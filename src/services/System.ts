export type HapticType = 'impact' | 'selection' | 'success';
export type Unsubscribe = () => void;

export interface SharedFile {
  uri: string;
  /** The last component of the file's path. */
  fileName: string;
  mimeType: 'image/jpeg' | 'application/pdf' | 'application/zip';
}

/** Operating system events and controls. */
export interface System {
  onAppStateChange(listener: (state: 'foreground' | 'background') => void): Unsubscribe;
  /** Intercepts Android's back button. Only the listener added last is called. */
  onBackPress(listener: () => void): Unsubscribe;
  playHaptic(type: HapticType): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenOn(): Unsubscribe;
  openAppSettings(): void;
  openUrl(url: string): Promise<void>;
  /** Opens the share sheet. Resolves when it closes, whether or not the user shared the file. */
  shareFile(file: SharedFile): Promise<void>;
}
