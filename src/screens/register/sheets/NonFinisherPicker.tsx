import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { CONTROL_RADIUS, createThemedStyles } from '@/theme';
import type { Entry } from '@/types';
import { formatCount } from '@/utils/text';

interface NonFinisherPickerProps {
  entries: readonly Entry[];
  dncCompetitorIds: readonly string[];
  onChange: (dncCompetitorIds: readonly string[]) => void;
}

function describeOutcome(dnfCount: number, dncCount: number): string {
  if (dnfCount === 0) return `${formatCount(dncCount, 'boat')} will score DNC`;
  return `${formatCount(dnfCount, 'boat')} will score DNF${dncCount > 0 ? `, ${dncCount} DNC` : ''}`;
}

/** Lists the boats without a record, each switchable between DNF and DNC. */
export function NonFinisherPicker({ entries, dncCompetitorIds, onChange }: NonFinisherPickerProps): ReactElement {
  const styles = useStyles();
  const dnfCount = entries.length - dncCompetitorIds.length;
  return (
    <View>
      <ListRow
        title={describeOutcome(dnfCount, dncCompetitorIds.length)}
        description="Tap a boat that did not come out to make her DNC."
        trailing={
          <ActionButton
            label={dnfCount > 0 ? 'All DNC' : 'All DNF'}
            emphasis="text"
            onPress={() => onChange(dnfCount > 0 ? entries.map((entry) => entry.competitorId) : [])}
          />
        }
      />
      <View style={styles.tiles}>
        {entries.map(({ competitorId, sailId }) => {
          const isDnc = dncCompetitorIds.includes(competitorId);
          const code = isDnc ? 'DNC' : 'DNF';
          return (
            <Touchable
              key={competitorId}
              aria-label={`${sailId}: ${code}`}
              onPress={() =>
                onChange(
                  isDnc ? dncCompetitorIds.filter((id) => id !== competitorId) : [...dncCompetitorIds, competitorId],
                )
              }
              style={styles.touchTarget}
            >
              <View style={[styles.tile, isDnc && styles.dncTile]}>
                <AppText variant="scoreStrong" dense>
                  {sailId}
                </AppText>
                <AppText variant="columnTitle" color={isDnc ? 'primary' : 'error'} dense>
                  {code}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  touchTarget: { minWidth: '33.3%', maxWidth: '100%', padding: 4 },
  tile: {
    alignItems: 'center',
    padding: 4,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: palette.divider,
  },
  dncTile: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
}));
