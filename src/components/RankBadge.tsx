import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, usePalette } from '@/theme';

import { AppText } from './AppText';

interface RankBadgeProps {
  /** Null shows a dash. */
  rank: number | null;
}

const MEDAL_COLORS: Partial<Record<number, ColorName>> = { 1: 'accent', 2: 'silver', 3: 'bronze' };

export function RankBadge({ rank }: RankBadgeProps): ReactElement {
  const palette = usePalette();
  const medalColor = MEDAL_COLORS[rank ?? 0];
  return (
    <View style={[styles.badge, { backgroundColor: palette[medalColor ?? 'primaryContainer'] }]}>
      <AppText
        variant={(rank ?? 0) < 100 ? 'scoreStrong' : 'columnTitle'}
        color={medalColor ? 'onAccent' : 'text'}
        dense
      >
        {rank ?? '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 16 },
});
