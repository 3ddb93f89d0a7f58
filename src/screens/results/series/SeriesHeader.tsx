import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { AppText, type AppTextProps } from '@/components/AppText';
import { createThemedStyles } from '@/theme';
import type { RaceResult } from '@/types';

import { useTableStyles } from '../tableParts';
import { ScrollingColumns } from './ScrollingColumns';
import type { ColumnScroll } from './useColumnScroll';

interface SeriesHeaderProps {
  scroll: ColumnScroll;
  raceResults: readonly RaceResult[];
}

const TITLE_PROPS: AppTextProps = { variant: 'columnTitle', color: 'onBrand', dense: true };

export function SeriesHeader({ scroll, raceResults }: SeriesHeaderProps): ReactElement {
  const styles = useStyles();
  const tableStyles = useTableStyles();
  const { offset, layout } = scroll;
  const visibleFraction = layout.viewportWidth / layout.scrollContentWidth;
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() * visibleFraction }] }));

  function scrollByPage({ nativeEvent }: AccessibilityActionEvent): void {
    const distance = nativeEvent.actionName === 'increment' ? layout.viewportWidth : -layout.viewportWidth;
    offset.set(clamp(offset.get() + distance, 0, layout.scrollContentWidth - layout.viewportWidth));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Race columns"
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={scrollByPage}
      style={tableStyles.header}
    >
      <AppText {...TITLE_PROPS} style={tableStyles.competitorTitle}>
        Competitor
      </AppText>
      <ScrollingColumns
        scroll={scroll}
        total={<AppText {...TITLE_PROPS}>Total</AppText>}
        renderRaceCell={(index, cellStyle) => (
          <View key={index} style={cellStyle}>
            <AppText {...TITLE_PROPS}>{`R${raceResults[index].race.number}`}</AppText>
          </View>
        )}
      />
      <View style={[tableStyles.cell, { width: layout.netColumnWidth }]}>
        <AppText {...TITLE_PROPS}>Net</AppText>
      </View>
      {visibleFraction < 1 && (
        <View style={[styles.scrollTrack, { right: layout.netColumnWidth, width: layout.viewportWidth }]}>
          <Animated.View style={[styles.scrollThumb, { width: layout.viewportWidth * visibleFraction }, thumbStyle]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrollTrack: { position: 'absolute', bottom: 0, backgroundColor: palette.brandOverlay },
  scrollThumb: { height: 3, borderRadius: 2, backgroundColor: palette.accent },
}));
