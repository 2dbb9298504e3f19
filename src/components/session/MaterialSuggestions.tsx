import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { useDeferredValue, useMemo } from 'react';
import { ScrollView } from 'react-native';

import { getKnownMaterials, getMaterialKey } from '../../domain/materials';
import type { MaterialUse } from '../../domain/records';
import { useStores } from '../../hooks/useStores';
import { filterByTerms, parseQuery } from '../../lib/search/matchesQuery';
import { normalizeText } from '../../lib/search/normalizeText';
import { ChipButton } from '../ui/Chip';

const MAX_SUGGESTION_COUNT = 12;

interface MaterialSuggestionsProps {
  projectId: string;
  query: string;
  addedNames: readonly string[];
  onSelect: (material: MaterialUse, isAdded: boolean) => void;
}

export function MaterialSuggestions({ projectId, query, addedNames, onSelect }: MaterialSuggestionsProps) {
  const { journalStore } = useStores();
  // The whole journal is scanned only once a name is being typed, and after that keystroke has rendered.
  const maxCount = useDeferredValue(query === '' ? MAX_SUGGESTION_COUNT : Infinity);
  // Not recomputed on journal changes, so that the chips keep their order while materials are added.
  const knownMaterials = useMemo(
    () =>
      getKnownMaterials(journalStore.getJournal(), projectId, maxCount).map((material) => ({
        ...material,
        normalizedText: normalizeText(material.materialName),
      })),
    [journalStore, projectId, maxCount],
  );
  if (knownMaterials.length === 0) return null;

  // Without its leading space, a term also matches inside a word: "glue" suggests "Superglue".
  const terms = parseQuery(query).map((term) => term.trimStart());
  const addedKeys = new Set(addedNames.map(getMaterialKey));
  const suggestions = filterByTerms(knownMaterials, terms).slice(0, MAX_SUGGESTION_COUNT);

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -my-1"
      contentContainerClassName="gap-2 px-4"
    >
      {suggestions.map((material) => {
        const isAdded = addedKeys.has(getMaterialKey(material.materialName));
        return (
          <ChipButton
            key={material.id}
            label={material.materialName}
            aria-label={isAdded ? `${material.materialName}, added` : `Use ${material.materialName}`}
            tone={isAdded ? 'success' : 'material'}
            icon={isAdded ? Tick02Icon : Add01Icon}
            onPress={() => onSelect(material, isAdded)}
          />
        );
      })}
    </ScrollView>
  );
}
