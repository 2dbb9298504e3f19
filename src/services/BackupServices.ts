export interface PickedFile {
  uri: string;
  /** 0 if the file's provider does not report a size. */
  byteCount: number;
  /** True if `uri` is a copy made for the app, which must remove it. Otherwise it is the user's own file. */
  isTemporaryCopy: boolean;
}

/** Returns the 32 bytes of the digest. */
export type ComputeSha256 = (bytes: Uint8Array) => Promise<Uint8Array>;

export interface BackupServices {
  filePicker: {
    /** Resolves to `null` if the user closes the picker. */
    pickFile(): Promise<PickedFile | null>;
  };
  computeSha256: ComputeSha256;
}
