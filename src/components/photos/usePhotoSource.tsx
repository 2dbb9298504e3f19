import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import { useEffect } from 'react';

import { useCurrentOverlay, useOverlayControls } from '../../hooks/useOverlay';
import { useServices, useStores } from '../../hooks/useStores';
import { getPhotoErrorMessage } from '../../lib/photos/getPhotoErrorMessage';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

function CameraDeniedSheet({ onChoice }: { onChoice: (usesLibrary: boolean) => void }) {
  const { closeOverlay } = useCurrentOverlay();
  const { system } = useServices();

  // No other picker opens until the choice is made, so closing by any route must make one. The first call counts.
  useEffect(() => () => onChoice(false), [onChoice]);

  function chooseLibrary() {
    closeOverlay();
    onChoice(true);
  }

  function chooseSettings() {
    closeOverlay();
    system.openAppSettings();
  }

  return (
    <Sheet
      title="The camera is off for Benchnote"
      description="You can pick photos from your library instead, or allow the camera in your phone’s settings."
    >
      <Button label="Choose from library" icon={Image01Icon} onPress={chooseLibrary} />
      <Button label="Open settings" variant="outline" onPress={chooseSettings} />
    </Sheet>
  );
}

/**
 * Both functions resolve to the URIs of the chosen images. They show any error themselves and never reject.
 * Pass them to `importPhotos` or `addPhotos`, which guard against a double tap and a kill.
 */
export function usePhotoSource() {
  const { services, toastStore } = useStores();
  const { openOverlay } = useOverlayControls();

  async function pickFromLibrary(maxCount?: number): Promise<string[]> {
    try {
      return await services.photoPicker.pickPhotos(maxCount);
    } catch (error) {
      toastStore.showError(getPhotoErrorMessage(error));
      return [];
    }
  }

  async function takePhoto(): Promise<string[]> {
    const result = await services.photoPicker.takePhoto().catch(() => null);
    if (result === null) toastStore.showError('The camera isn’t available. You can add a photo from your library.');
    if (result?.status === 'captured') return [result.uri];
    if (result?.status !== 'denied') return [];

    const usesLibrary = await new Promise<boolean>((resolve) => openOverlay(<CameraDeniedSheet onChoice={resolve} />));
    return usesLibrary ? pickFromLibrary() : [];
  }

  return { takePhoto, pickFromLibrary };
}
