import { useStore } from 'zustand';

import { useDateFormatter } from './useDateFormatter';
import { useProjects } from './useProjects';
import { useStores } from './useStores';
import { getDeviceLocalTime } from '../domain/time';
import { describePlanStatus, type PlanStatus } from '../lib/billing/planTexts';

export function usePlanStatus(): PlanStatus {
  const { services, entitlementStore } = useStores();
  const { tier, entitlement } = useStore(entitlementStore.state);
  const { formatDate } = useDateFormatter();
  const activeProjects = useProjects('active');

  return describePlanStatus({
    tier,
    entitlement,
    activeProjectCount: activeProjects.length,
    storefront: services.billing.storefront,
    formatDate: (epochMs) => formatDate(getDeviceLocalTime(epochMs)),
  });
}
