import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, useMemo, type Ref } from 'react';

import { GUTTER } from '../../constants/layout';
import { ScreenLayoutContext } from '../../context/ScreenLayoutContext';
import { useBatchedItems } from '../../hooks/useBatchedItems';

/** FlashList's default on a phone. In a browser its default is 500, with which the preview would mount more cells. */
const DRAW_DISTANCE = 250;

interface ListItem {
  key: string;
  /** Cells are recycled among items of the same type. */
  type: string;
}

/** Has no `ListEmptyComponent`, which would show until the first batch of cells. */
interface ScreenListProps<Item extends ListItem> extends Omit<FlashListProps<Item>, 'ListEmptyComponent'> {
  ref?: Ref<FlashListRef<Item>>;
  data: readonly Item[];
  /** Items of this type stay at the top while their section scrolls. */
  stickyType?: Item['type'];
  /** The number of cells that mount within one frame. */
  batchSize?: number;
}

const getItemKey = (item: ListItem) => item.key;
const getItemType = (item: ListItem) => item.type;

/** The virtualized content of a `Screen`. Items supply their own horizontal gutter. */
export function ScreenList<Item extends ListItem>({
  data,
  stickyType,
  batchSize = 2,
  ...props
}: ScreenListProps<Item>) {
  const { bottomInset } = useContext(ScreenLayoutContext);
  // FlashList mounts and measures all visible cells in one task, which would take several frames.
  const items = useBatchedItems(data, batchSize);
  const stickyHeaderIndices = useMemo(
    () =>
      stickyType === undefined ? undefined : items.flatMap((item, index) => (item.type === stickyType ? [index] : [])),
    [items, stickyType],
  );

  return (
    <FlashList
      data={items}
      drawDistance={DRAW_DISTANCE}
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
