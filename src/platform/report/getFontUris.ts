import { Asset } from 'expo-asset';

import { FONT_ASSETS } from '../../constants/fonts';

export async function getFontUris(): Promise<Record<string, string>> {
  const urisByFamily: Record<string, string> = {};
  for (const [family, assetId] of Object.entries(FONT_ASSETS)) {
    // In an Android release build, downloadAsync copies the font out of the app's resources.
    const asset = await Asset.fromModule(assetId).downloadAsync();
    urisByFamily[family] = asset.localUri ?? asset.uri;
  }
  return urisByFamily;
}
