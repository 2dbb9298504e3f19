import type { Services } from '../../src/services/Services';
import { createFakeBilling } from '../fakes/fakeBilling';

export async function createDevBilling(_services: Pick<Services, 'keyValueStorage'>) {
  return createFakeBilling();
}
