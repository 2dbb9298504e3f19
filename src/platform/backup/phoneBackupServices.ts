import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { BackupServices, PickedFile } from '../../services/BackupServices';

async function pickFile(): Promise<PickedFile | null> {
  // Providers disagree on the MIME type of a zip, and `copyToCacheDirectory` copies on Android's UI thread.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false, base64: false });
  const asset = assets?.[0];
  if (asset === undefined) return null;
  // The iOS picker always imports a copy into the app's temporary directory.
  return { uri: asset.uri, byteCount: asset.size ?? 0, isTemporaryCopy: Platform.OS === 'ios' };
}

async function computeSha256(bytes: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>));
}

export function createPhoneBackupServices(): BackupServices {
  return { filePicker: { pickFile }, computeSha256 };
}
