import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends ListRowProps {
  onPress: () => void;
  /** True when onPress replaces the menu with another sheet or dialog. Any other item dismisses the menu. */
  opensNextStep?: boolean;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  /** Falsy items are left out. */
  items: readonly (MenuItem | false | null | undefined)[];
  onDismiss: () => void;
  children?: ReactNode;
}

export function MenuSheet({ items, children, ...sheetProps }: MenuSheetProps): ReactElement {
  function renderItem({ onPress, opensNextStep, ...rowProps }: MenuItem, index: number): ReactElement {
    const selectItem = (): void => {
      if (!opensNextStep) sheetProps.onDismiss();
      onPress();
    };
    return <ListRow key={index} {...rowProps} onPress={selectItem} />;
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <View>{items.map((item, index) => item && renderItem(item, index))}</View>
    </Sheet>
  );
}
