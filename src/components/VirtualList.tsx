import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, type ReactElement, type RefAttributes, useContext, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

const DEFAULT_PROPS = {
  // FlashList would otherwise scroll to follow a visible row, and hide a new first row above it.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
  drawDistance: 200,
  // A screenful in the first pass, instead of several passes that each force a layout.
  overrideProps: { initialDrawBatchSize: 12 },
} as const;

const ItemCountContext = createContext({ current: 0 });

/** FlashList throws when a cell's layout event arrives after the list has shrunk below that cell's index. */
function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const itemCountRef = useContext(ItemCountContext);

  function handleLayout(event: LayoutChangeEvent): void {
    if (index < itemCountRef.current) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

export function VirtualList<Item>(listProps: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>): ReactElement {
  const itemCountRef = useRef(0);
  useLayoutEffect(() => {
    itemCountRef.current = listProps.data?.length ?? 0;
  });
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList {...DEFAULT_PROPS} CellRendererComponent={ListCell} {...listProps} />
    </ItemCountContext>
  );
}
