import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { layout } from '@/components/layoutStyles';
import { MessagePanel } from '@/components/MessagePanel';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StatusTag } from '@/components/StatusTag';
import { SurfaceCard } from '@/components/SurfaceCard';
import { Touchable } from '@/components/Touchable';
import { VirtualList } from '@/components/VirtualList';
import { type AdjustmentRecord, getAdjustmentHistory } from '@/core/regatta/adjustmentHistory';
import { getRace } from '@/core/regatta/races';
import { describeAdjustment } from '@/core/scoring/scoringCodes';
import { useRegatta } from '@/hooks/useAppState';
import { SCREEN_MARGIN } from '@/theme';
import type { ScoreRef } from '@/types';
import type { ScreenProps } from '@/types/navigation';
import { joinWithDots } from '@/utils/text';
import { formatDateTime } from '@/utils/time';

import { AdjustSheet } from './adjust/AdjustSheet';

function describeInactiveStatus({ status, adjustment: { removedAt } }: AdjustmentRecord): string {
  if (removedAt !== null) return `Removed ${formatDateTime(removedAt)}`;
  return status === 'abandoned' ? 'Race abandoned' : 'Replaced';
}

export function AdjustmentHistoryScreen({ navigation, route }: ScreenProps<'AdjustmentHistory'>): ReactElement {
  const regatta = useRegatta(route.params.eventId);
  const records = useMemo(() => getAdjustmentHistory(regatta), [regatta]);
  const [adjustedScore, setAdjustedScore] = useState<ScoreRef | null>(null);

  function renderRecord(record: AdjustmentRecord): ReactElement {
    const { adjustment, boatClass, race, entry, status } = record;
    return (
      <Touchable
        // Adjust applies to a race's latest attempt, so an attempt that was resailed is read-only.
        disabled={race !== getRace(regatta.races, race)}
        onPress={() =>
          setAdjustedScore({ classId: boatClass.id, number: race.number, competitorId: entry.competitorId })
        }
        style={styles.record}
      >
        <SurfaceCard style={styles.card}>
          <View>
            <AppText variant="scoreStrong">{joinWithDots([entry.sailId, entry.name])}</AppText>
            <AppText variant="caption" color="secondaryText">
              {joinWithDots([boatClass.name, `Race ${race.number}`, formatDateTime(adjustment.createdAt)])}
            </AppText>
          </View>
          <View style={layout.wrappingRow}>
            <StatusTag tone={status === 'applies' ? 'error' : 'info'} label={describeAdjustment(adjustment)} />
            {status !== 'applies' && (
              <AppText variant="captionStrong" color="secondaryText">
                {describeInactiveStatus(record)}
              </AppText>
            )}
          </View>
          <AppText>{adjustment.reason}</AppText>
        </SurfaceCard>
      </Touchable>
    );
  }

  return (
    <ScreenFrame title="Adjustment history" onBack={navigation.goBack}>
      {records.length > 0 ? (
        <VirtualList
          data={records}
          keyExtractor={({ adjustment }) => adjustment.id}
          renderItem={({ item }) => renderRecord(item)}
          contentContainerStyle={styles.list}
        />
      ) : (
        <MessagePanel
          icon="gavel"
          title="No adjustments"
          message="Tap a score in Results to adjust it. Every change is listed here with its reason."
        >
          <ActionButton label="Back to Results" onPress={navigation.goBack} />
        </MessagePanel>
      )}
      {adjustedScore && (
        <AdjustSheet regatta={regatta} scoreRef={adjustedScore} onDismiss={() => setAdjustedScore(null)} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { padding: SCREEN_MARGIN },
  record: { marginBottom: 12 },
  card: { paddingVertical: 12 },
});
