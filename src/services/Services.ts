import type { FileStore } from './FileStore';
import type { ImageEncoder } from './ImageEncoder';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Locale } from './Locale';
import type { PhotoPicker } from './PhotoPicker';
import type { System } from './System';

/** Everything that the app needs from outside. An entry point builds it and passes it to `<App>`. */
export interface Services {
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
