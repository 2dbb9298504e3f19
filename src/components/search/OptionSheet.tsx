import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { CardCell } from './CardCell';
import { SearchField } from './SearchField';
import { useCurrentOverlay } from '../../hooks/useOverlay';
import { filterByTerms, parseQuery } from '../../lib/search/matchesQuery';
import { normalizeText } from '../../lib/search/normalizeText';
import { ChoiceRow } from '../ui/ChoiceRow';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ScreenList } from '../ui/ScreenList';
import { Sheet } from '../ui/Sheet';

/** A longer list is virtualized and has a search field. */
const MAX_SHORT_LIST_LENGTH = 8;

interface Option<Value> {
  value: Value;
  label: string;
  subtitle?: string | null;
  leading?: ReactNode;
}

interface SearchableListProps<Value> {
  options: Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}

function SearchableList<Value>({ options, renderOption }: SearchableListProps<Value>) {
  const [query, setQuery] = useState('');
  const allItems = useMemo(
    () =>
      options.map((option) => ({
        type: 'option',
        key: JSON.stringify(option.value),
        normalizedText: normalizeText(option.label),
        option,
      })),
    [options],
  );
  const items = useMemo(() => filterByTerms(allItems, parseQuery(query)), [allItems, query]);

  return (
    <>
      <SearchField label="Find by name" placeholder="Find by name" value={query} onChangeText={setQuery} />
      <ScreenList
        role="radiogroup"
        data={items}
        style={{ marginTop: 12 }}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <CardCell isFirst={index === 0} isLast={index === items.length - 1}>
            {renderOption(item.option)}
          </CardCell>
        )}
        ListHeaderComponent={
          items.length === 0 ? (
            <EmptyState title="Nothing by that name" message="Try the first few letters of a word." />
          ) : null
        }
      />
    </>
  );
}

interface OptionSheetProps<Value> {
  title: string;
  description?: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (option: Option<Value>) => void;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value extends string | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const { closeWithAction } = useCurrentOverlay();
  const isLongList = options.length > MAX_SHORT_LIST_LENGTH;

  function renderOption(option: Option<Value>) {
    return (
      <ChoiceRow
        key={JSON.stringify(option.value)}
        role="radio"
        isChecked={option.value === selectedValue}
        isIndicatorTrailing
        title={option.label}
        subtitle={option.subtitle}
        leading={option.leading}
        onPress={() => closeWithAction(() => onSelect(option))}
      />
    );
  }

  return (
    <Sheet hasList={isLongList} {...sheetProps}>
      {isLongList ? (
        <SearchableList options={options} renderOption={renderOption} />
      ) : (
        <ListGroup role="radiogroup">{options.map(renderOption)}</ListGroup>
      )}
    </Sheet>
  );
}
