import TranslateIcon from '@hugeicons/core-free-icons/TranslateIcon';

import { Banner } from '../ui/Banner';

export function LanguageBanner() {
  return (
    <Banner
      icon={TranslateIcon}
      tone="accent"
      title="Sorting works in English"
      message="When your phone or your words use another language, everything goes under Work done. You can move items from there."
    />
  );
}
