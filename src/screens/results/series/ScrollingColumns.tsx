import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ColumnScroll } from './useColumnScroll';

interface ScrollingColumnsProps {
  scroll: ColumnScroll;
  /** Must return a keyed element that has `cellStyle`. */
  renderRaceCell: (raceIndex: number, cellStyle: ViewStyle) => ReactElement;
  total: ReactNode;
}

function getCellStyle(left: number, width: number): ViewStyle {
  return { position: 'absolute', top: 0, bottom: 0, left, width, alignItems: 'center', justifyContent: 'center' };
}

/** The race columns and Total of one row of the series table. */
export function ScrollingColumns({
  scroll: { layout, offset, mountedRaceIndexes },
  renderRaceCell,
  total,
}: ScrollingColumnsProps): ReactElement {
  const { columnWidth, viewportWidth, scrollContentWidth } = layout;
  const scrolledStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));
  return (
    <View style={[styles.viewport, { width: viewportWidth }]}>
      <Animated.View style={[styles.content, { width: scrollContentWidth }, scrolledStyle]}>
        {mountedRaceIndexes.map((index) => renderRaceCell(index, getCellStyle(index * columnWidth, columnWidth)))}
        <View style={getCellStyle(scrollContentWidth - columnWidth, columnWidth)}>{total}</View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  content: { flex: 1 },
});
