import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from './useStores';

/** Returns the lookup from a photo id to its file's URI. Its identity changes when files arrive. */
export function usePhotoUriLookup(): (photoId: string) => string | null {
  return useStore(useStores().photoFileStore.state, (state) => state.getPhotoUri);
}

/** Returns `null` if the file is not on this device. */
export function usePhotoUri(photoId: string): string | null {
  const getPhotoUri = usePhotoUriLookup();
  return useMemo(() => getPhotoUri(photoId), [getPhotoUri, photoId]);
}
