export interface EncodedImage {
  /** A temporary file, which the caller moves or removes. */
  uri: string;
  width: number;
  height: number;
}

export interface ImageEncoder {
  /** Encodes an upright JPEG without metadata, whose long edge is at most `maxEdgePx`. Never enlarges. */
  encodeJpeg(sourceUri: string, maxEdgePx: number): Promise<EncodedImage>;
}
