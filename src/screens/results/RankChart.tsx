import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G, Line, Polyline, Svg, Text } from 'react-native-svg';

import { SurfaceCard } from '@/components/SurfaceCard';
import { useDenseLayoutMetrics } from '@/components/useDenseLayoutMetrics';
import { SCREEN_MARGIN, TEXT_STYLES, usePalette } from '@/theme';
import { formatOrdinal } from '@/utils/text';

interface RankChartProps {
  /** At least two, one for each of raceNumbers. */
  ranks: readonly number[];
  raceNumbers: readonly number[];
}

const HEIGHT = 150;
const PLOT = { top: 30, bottom: 112, sideInset: 28 };
const MIN_LABEL_SPACING = 34;

export function RankChart({ ranks, raceNumbers }: RankChartProps): ReactElement {
  const palette = usePalette();
  const width = useDenseLayoutMetrics().contentWidth - 2 * SCREEN_MARGIN;
  const bestRank = Math.min(...ranks);
  const rankRange = Math.max(...ranks) - bestRank;
  const spacing = (width - 2 * PLOT.sideInset) / (ranks.length - 1);
  const points = ranks.map((rank, index) => ({
    rank,
    raceNumber: raceNumbers[index],
    x: PLOT.sideInset + index * spacing,
    y: PLOT.top + (PLOT.bottom - PLOT.top) * (rankRange === 0 ? 0.5 : (rank - bestRank) / rankRange),
  }));
  // Counting from the end keeps the latest race labelled when not all fit.
  const labelledPoints = points.filter(
    (_, index) => (points.length - 1 - index) % Math.ceil(MIN_LABEL_SPACING / spacing) === 0,
  );
  const labelProps = { textAnchor: 'middle', fontFamily: TEXT_STYLES.columnTitle.fontFamily, fontSize: 14 } as const;

  return (
    <SurfaceCard
      accessible
      role="img"
      aria-label={`Rank after each race: ${ranks.map(formatOrdinal).join(', ')}`}
      style={styles.card}
    >
      <Svg width={width} height={HEIGHT}>
        {labelledPoints.map(({ x, y }) => (
          <Line key={x} x1={x} x2={x} y1={y} y2={PLOT.bottom + 14} stroke={palette.divider} />
        ))}
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={palette.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {labelledPoints.map(({ rank, raceNumber, x, y }) => (
          <G key={x}>
            <Circle cx={x} cy={y} r={14} fill={rank === 1 ? palette.accent : palette.primary} />
            <Text {...labelProps} x={x} y={y + 5} fill={rank === 1 ? palette.onAccent : palette.onPrimary}>
              {rank}
            </Text>
            <Text {...labelProps} x={x} y={HEIGHT - 6} fill={palette.secondaryText}>{`R${raceNumber}`}</Text>
          </G>
        ))}
      </Svg>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: 0, paddingVertical: 4 },
});
