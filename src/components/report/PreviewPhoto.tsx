import { View } from 'react-native';

import { LIGHT_COLORS } from '../../constants/colors';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { PhotoFrame } from '../../lib/report/photoRows';
import { PhotoImage } from '../photos/PhotoImage';

export function PreviewPhoto({ frame: { photo, widthPt, heightPt }, scale }: { frame: PhotoFrame; scale: number }) {
  const hasFile = usePhotoUri(photo.id) !== null;
  return (
    <View style={{ width: widthPt * scale, height: heightPt * scale, backgroundColor: LIGHT_COLORS.card }}>
      {hasFile && <PhotoImage photo={photo} frameAspectRatio={widthPt / heightPt} />}
    </View>
  );
}
