import TranslateIcon from '@hugeicons/core-free-icons/TranslateIcon';

import { useServices } from '../../hooks/useStores';
import { canClassifyLanguage } from '../../lib/speech/parseTranscript';
import { Banner } from '../ui/Banner';

/** Renders nothing if the classifier covers the phone's language. */
export function LanguageBanner() {
  const { locale } = useServices();
  if (canClassifyLanguage(locale.languageTag)) return null;

  return (
    <Banner
      icon={TranslateIcon}
      tone="card"
      title="Sorting works in English"
      message="Your phone uses another language, so everything goes under Work done. You can move items from there."
    />
  );
}
