import { View } from 'react-native';

import type { PhotoFrame } from '../../lib/report/photoRows';
import { PhotoImage } from '../photos/PhotoImage';

export function PreviewPhoto({ frame: { photo, widthPt, heightPt }, scale }: { frame: PhotoFrame; scale: number }) {
  return (
    <View style={{ width: widthPt * scale, height: heightPt * scale }}>
      <PhotoImage photo={photo} frameAspectRatio={widthPt / heightPt} />
    </View>
  );
}
