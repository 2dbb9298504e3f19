import type { Services } from '../../src/services/Services';
import { createFakeBilling } from '../fakes/fakeBilling';

const STORAGE_KEY = 'dev:billing';

/** The fake store account, persisted so that its purchase and modes survive a reload. */
export async function createDevBilling({ keyValueStorage }: Pick<Services, 'keyValueStorage'>) {
  const billing = createFakeBilling();
  const storedJson = new Map(await keyValueStorage.multiGet([STORAGE_KEY])).get(STORAGE_KEY);
  if (storedJson) billing.state.setState(JSON.parse(storedJson));
  billing.state.subscribe((state) => void keyValueStorage.multiSet([[STORAGE_KEY, JSON.stringify(state)]]));
  return billing;
}
