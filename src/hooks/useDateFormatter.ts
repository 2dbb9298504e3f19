import { useStore } from 'zustand';

import { useStores } from './useStores';
import type { DateFormatter } from '../lib/format/dateFormatter';

export function useDateFormatter(): DateFormatter {
  return useStore(useStores().dateStore.state, (state) => state.dateFormatter);
}
