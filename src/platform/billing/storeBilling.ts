import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { PlayBillingModule, StoreKitModule } from '../../../modules/store-billing/types';
import { createAppStoreBilling } from '../../lib/billing/appStoreBilling';
import { createPlayBilling } from '../../lib/billing/playBilling';
import type { Billing } from '../../services/Billing';

export function createStoreBilling(): Billing {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(requireNativeModule<StoreKitModule>('StoreBilling'), Date.now)
    : createPlayBilling(requireNativeModule<PlayBillingModule>('StoreBilling'), Date.now);
}
