import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageEncoder } from '../services/ImageEncoder';

const JPEG_QUALITY = 0.8;

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, maxEdgePx) {
    // maxWidth and maxHeight shrink while decoding and, unlike resize(), never enlarge.
    const context = ImageManipulator.manipulate(sourceUri, { maxWidth: maxEdgePx, maxHeight: maxEdgePx });
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      image?.release();
      context.release();
    }
  },
};
