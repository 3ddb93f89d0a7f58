import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { createContext, type ReactElement, useContext, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

/** FlashList would otherwise scroll to follow a visible row, and hide a new first row above it. */
const FIXED_SCROLL_POSITION = { disabled: true };

const ItemCountContext = createContext({ current: 0 });

/** FlashList throws when a cell's layout event arrives after the list has shrunk below that cell's index. */
function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const itemCountRef = useContext(ItemCountContext);

  function handleLayout(event: LayoutChangeEvent): void {
    if (index < itemCountRef.current) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

export function VirtualList<Item>(listProps: FlashListProps<Item>): ReactElement {
  const itemCountRef = useRef(0);
  useLayoutEffect(() => {
    itemCountRef.current = listProps.data?.length ?? 0;
  });
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        keyboardShouldPersistTaps="handled"
        CellRendererComponent={ListCell}
        {...listProps}
      />
    </ItemCountContext>
  );
}
