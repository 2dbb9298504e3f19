import { useState } from 'react';

import { RECORDER_NOTICES } from './recorderNotices';
import { useServices, useStores } from '../../hooks/useStores';
import type { RecorderEndReason } from '../../store/voiceRecorderStore';
import { Banner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';

function BannerButton(props: ButtonProps) {
  return <Button variant="onTint" isCompact className="mt-2 self-start" {...props} />;
}

function DownloadLanguageButton() {
  const { services, toastStore } = useStores();
  const [isDownloading, setIsDownloading] = useState(false);

  async function downloadLanguage() {
    setIsDownloading(true);
    try {
      await services.speechRecognizer.downloadLanguage(services.locale.languageTag);
      toastStore.showInfo('Tap Speak once your phone has finished the download.');
    } catch {
      toastStore.showError('Your phone couldn’t download the language. Check your connection and try again.');
    }
    setIsDownloading(false);
  }

  return <BannerButton label="Download language" isBusy={isDownloading} onPress={downloadLanguage} />;
}

/** Says why recording ended, with the action that removes the cause. */
export function RecorderBanner({ endReason }: { endReason: RecorderEndReason }) {
  const { system } = useServices();
  return (
    <Banner {...RECORDER_NOTICES[endReason]}>
      {endReason === 'denied' && <BannerButton label="Open settings" onPress={system.openAppSettings} />}
      {endReason === 'languageMissing' && <DownloadLanguageButton />}
    </Banner>
  );
}
