import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '../services/PhotoPicker';

const getUris = (result: ImagePicker.ImagePickerResult) => result.assets?.map((asset) => asset.uri) ?? [];

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    const [uri] = getUris(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
    return uri === undefined ? { status: 'cancelled' } : { status: 'captured', uri };
  },

  // The system library picker needs no permission. A selectionLimit of 0 means unlimited.
  async pickPhotos(maxCount = 0) {
    return getUris(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
      }),
    );
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result !== null && 'code' in result)
      throw new Error(`Image picker failed with ${result.code}: ${result.message}`);
    return result === null ? [] : getUris(result);
  },
};
