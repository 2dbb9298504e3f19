import type { DevFakes } from '../devServices';

export function BillingSection(_props: { fakes: DevFakes }) {
  return null;
}
