import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { FilterChip } from '@/components/FilterChip';
import { layout } from '@/components/layoutStyles';
import { ListRow } from '@/components/ListRow';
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
      <View style={layout.chipRow}>
        {entries.map(({ competitorId, sailId }) => {
          const isDnc = dncCompetitorIds.includes(competitorId);
          return (
            <FilterChip
              key={competitorId}
              label={`${sailId} · ${isDnc ? 'DNC' : 'DNF'}`}
              selected={isDnc}
              onPress={() =>
                onChange(
                  isDnc ? dncCompetitorIds.filter((id) => id !== competitorId) : [...dncCompetitorIds, competitorId],
                )
              }
            />
          );
        })}
      </View>
    </View>
  );
}
