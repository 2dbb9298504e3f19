import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';

import { usePlanStatus } from '../../hooks/usePlanStatus';
import { Banner } from '../ui/Banner';

export function SubscribedBanner() {
  const { detail } = usePlanStatus();
  return (
    <Banner
      icon={CheckmarkCircle02Icon}
      tone="success"
      title="You’re subscribed"
      message={`Everything is unlocked. ${detail}.`}
    />
  );
}
