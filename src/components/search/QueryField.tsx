import { useStore } from 'zustand';

import { SearchField } from './SearchField';
import type { SearchProps } from './searchProps';

/** The only component that renders on a keystroke. */
export function QueryField({ search }: SearchProps) {
  const query = useStore(search.state, (state) => state.query);
  return (
    <SearchField
      label="Search your journal"
      placeholder="Projects, notes, materials…"
      value={query}
      onChangeText={search.setQuery}
    />
  );
}
