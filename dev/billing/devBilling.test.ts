import { createDevBilling } from './devBilling';
import { createMemoryStorage } from '../fakes/memoryStorage';

it('keeps a purchase across a reload', async () => {
  const services = { keyValueStorage: createMemoryStorage() };
  await (await createDevBilling(services)).purchase('monthly');

  const reloadedBilling = await createDevBilling(services);

  expect(await reloadedBilling.getEntitlement()).toMatchObject({ plan: 'monthly', active: true });
});
