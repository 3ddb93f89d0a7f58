import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layoutStyles';
import { StatusTag } from '@/components/StatusTag';
import { SummaryCard } from '@/components/SummaryCard';
import { getLastChangeTime } from '@/core/regatta/events';
import { getClassRaces, isRaceInProgress } from '@/core/regatta/races';
import { getClassLeaders } from '@/core/scoring/leaders';
import type { Regatta } from '@/types';
import type { ScreenParamList } from '@/types/navigation';
import { formatCount, formatList } from '@/utils/text';
import { formatDateTime } from '@/utils/time';

import { RunningRaceLink } from './RunningRaceLink';

interface EventCardProps {
  regatta: Regatta;
  onOpen: (params: ScreenParamList['Event']) => void;
  onOpenMenu: () => void;
}

export function EventCard({ regatta, onOpen, onOpenMenu }: EventCardProps): ReactElement {
  const { event, races } = regatta;
  const leaders = useMemo(() => getClassLeaders(regatta), [regatta]);
  return (
    <SummaryCard
      title={event.name}
      subtitle={`${formatCount(event.classes.length, 'class', 'classes')} · Changed ${formatDateTime(getLastChangeTime(regatta))}`}
      onPress={() => onOpen({ eventId: event.id, tab: races.length > 0 ? 'register' : 'setup' })}
      onOpenMenu={onOpenMenu}
    >
      {event.classes.flatMap((boatClass) =>
        getClassRaces(races, boatClass.id)
          .filter(isRaceInProgress)
          .map((race) => (
            <RunningRaceLink
              key={race.id}
              className={boatClass.name}
              race={race}
              onPress={() =>
                onOpen({ eventId: event.id, tab: 'register', classId: race.classId, raceNumber: race.number })
              }
            />
          )),
      )}
      {leaders.length > 0 && (
        <View style={layout.wrappingRow}>
          {leaders.map(({ boatClass, names }) => (
            <StatusTag
              key={boatClass.id}
              tone="warning"
              icon="trophy"
              label={`${boatClass.name} · ${formatList(names)}`}
              accessibilityLabel={`Leading ${boatClass.name}: ${formatList(names)}`}
            />
          ))}
        </View>
      )}
    </SummaryCard>
  );
}
