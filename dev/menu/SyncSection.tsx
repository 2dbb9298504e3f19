import type { DevFakes } from '../devServices';

export function SyncSection(_props: { fakes: DevFakes }) {
  return null;
}
