import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';

import { formatCount } from '../../domain/text';
import { Banner } from '../ui/Banner';

/** Reports the photos that a backup has a record of, but no file. Renders nothing if `photoCount` is 0. */
export function RemotePhotosBanner({ photoCount }: { photoCount: number }) {
  if (photoCount === 0) return null;
  return (
    <Banner
      icon={SmartPhone01Icon}
      tone="issue"
      title={`${formatCount(photoCount, 'photo is', 'photos are')} on your other device`}
      message="A backup holds only the photos on the phone that makes it. Export one there too."
    />
  );
}
