import type { BackupServices } from './BackupServices';
import type { Billing } from './Billing';
import type { FileStore } from './FileStore';
import type { ImageEncoder } from './ImageEncoder';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Locale } from './Locale';
import type { PhotoPicker } from './PhotoPicker';
import type { ReportServices } from './ReportServices';
import type { SyncServices } from './SyncServices';
import type { System } from './System';
import type { VoiceServices } from './VoiceServices';
import type { WidgetServices } from './WidgetServices';

/** The services that need only the device: no store account and no server. */
export interface DeviceServices extends BackupServices, ReportServices, WidgetServices {
  /** Returns epoch milliseconds. */
  getCurrentTime: () => number;
  /** Returns a random UUID. */
  createId: () => string;
  locale: Locale;
  system: System;
  keyValueStorage: KeyValueStorage;
  documentFiles: FileStore;
  /** The operating system may purge these files while the app is not running. */
  cacheFiles: FileStore;
  photoPicker: PhotoPicker;
  imageEncoder: ImageEncoder;
}

/** Everything that the app needs from outside. An entry point builds it and passes it to `<App>`. */
export interface Services extends DeviceServices, SyncServices, VoiceServices {
  billing: Billing;
}
