import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ResultList } from './ResultList';
import { SearchEmptyState } from './SearchEmptyState';
import type { SearchProps } from './searchProps';
import { collapseWhitespace } from '../../domain/text';
import { countActiveFilters } from '../../lib/search/filters';
import type { SearchResults } from '../../lib/search/findResults';
import { getNonEmptyGroupNames } from '../../lib/search/resultItems';
import { Button } from '../ui/Button';
import { ChipButton } from '../ui/Chip';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

function SearchPrompt({ search }: SearchProps) {
  const suggestions = useStore(search.state, (state) => state.suggestions);
  return (
    <SearchEmptyState
      illustration="search"
      title="Find anything you logged"
      message="Projects, notes, photo captions, materials, issues and next steps."
    >
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {suggestions.map((suggestion) => (
          <ChipButton
            key={suggestion}
            label={suggestion}
            aria-label={`Search for ${suggestion}`}
            tone="card"
            icon={Search01Icon}
            onPress={() => search.setQuery(suggestion)}
          />
        ))}
      </View>
    </SearchEmptyState>
  );
}

function NoMatches({ search, results }: SearchProps & { results: SearchResults }) {
  if (countActiveFilters(results.filters) > 0) {
    return (
      <SearchEmptyState illustration="noResults" title="No matches" message="Nothing fits these filters.">
        <Button label="Clear filters" variant="secondary" onPress={search.clearFilters} />
      </SearchEmptyState>
    );
  }
  const message =
    results.terms.length === 0
      ? 'There are no sessions to sort yet.'
      : `Nothing was found for “${collapseWhitespace(results.query)}”. Try fewer words, or just the start of one.`;
  return <SearchEmptyState illustration="noResults" title="No matches" message={message} />;
}

export function SearchContent({ search }: SearchProps) {
  const results = useStore(search.state, (state) => state.results);
  const isWaitingForIndex = useStore(search.state, (state) => state.isWaitingForIndex);

  if (isWaitingForIndex) {
    return (
      <View className="items-center gap-3 px-4 py-10">
        <Spinner label="Searching" />
        <Text color="secondary">Searching your journal…</Text>
      </View>
    );
  }
  if (results === null) return <SearchPrompt search={search} />;
  if (getNonEmptyGroupNames(results.groups).length === 0) return <NoMatches search={search} results={results} />;
  return <ResultList search={search} results={results} />;
}
