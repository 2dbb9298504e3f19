import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, useMemo, type Ref } from 'react';

import { GUTTER } from '../../constants/layout';
import { ScreenLayoutContext } from '../../context/ScreenLayoutContext';

interface ListItem {
  key: string;
  /** Cells are recycled among items of the same type. */
  type: string;
}

interface ScreenListProps<Item extends ListItem> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  data: readonly Item[];
  /** Items of this type stay at the top while their section scrolls. */
  stickyType?: Item['type'];
}

const getItemKey = (item: ListItem) => item.key;
const getItemType = (item: ListItem) => item.type;

/** The virtualized content of a `Screen`. Items supply their own horizontal gutter. */
export function ScreenList<Item extends ListItem>({ data, stickyType, ...props }: ScreenListProps<Item>) {
  const { bottomInset } = useContext(ScreenLayoutContext);
  const stickyHeaderIndices = useMemo(
    () =>
      stickyType === undefined ? undefined : data.flatMap((item, index) => (item.type === stickyType ? [index] : [])),
    [data, stickyType],
  );

  return (
    <FlashList
      data={data}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      stickyHeaderIndices={stickyHeaderIndices}
      // The sticky heading's text is swapped from JavaScript; moving it from there too keeps both in one frame.
      stickyHeaderConfig={{ useNativeDriver: false }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset + GUTTER }}
      {...props}
    />
  );
}
