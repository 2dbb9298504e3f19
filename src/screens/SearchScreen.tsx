import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';

import { FilterBar } from '../components/search/FilterBar';
import { QueryField } from '../components/search/QueryField';
import { SearchContent } from '../components/search/SearchContent';
import { LargeHeader } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { useStores } from '../hooks/useStores';
import { createSearchStore } from '../store/searchStore';

export function SearchScreen() {
  const stores = useStores();
  const [search] = useState(() => createSearchStore(stores));
  useFocusEffect(search.startUpdates);

  return (
    <Screen isTab header={<LargeHeader title="Search" />}>
      <QueryField search={search} />
      <FilterBar search={search} />
      <SearchContent search={search} />
    </Screen>
  );
}
