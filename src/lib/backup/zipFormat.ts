// Signatures, lengths and field offsets are those of PKWARE's APPNOTE.TXT, section 4.3. Fields are little-endian.

export const LOCAL_HEADER = { signature: 0x04034b50, length: 30, fields: { nameLength: 26, extraFieldLength: 28 } };

export const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  length: 46,
  fields: {
    flags: 8,
    compressionMethod: 10,
    compressedByteCount: 20,
    byteCount: 24,
    nameLength: 28,
    extraFieldLength: 30,
    commentLength: 32,
    headerOffset: 42,
  },
};

export const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  fields: { diskEntryCount: 8, entryCount: 10, directoryByteCount: 12, directoryOffset: 16, commentLength: 20 },
};

export const createDataView = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
