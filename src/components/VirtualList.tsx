import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

/** FlashList would otherwise scroll to follow a visible row, and hide a new first row above it. */
const FIXED_SCROLL_POSITION = { disabled: true };

export function VirtualList<Item>(listProps: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
