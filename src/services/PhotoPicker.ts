export type CameraResult = { status: 'captured'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  takePhoto(): Promise<CameraResult>;
  /** Returns the URIs of the chosen images; none if the user cancelled. Some pickers ignore `maxCount`. */
  pickPhotos(maxCount?: number): Promise<string[]>;
  /** Returns, once, the result that was lost because Android destroyed the activity behind the picker. */
  getPendingPhotos(): Promise<string[]>;
}
