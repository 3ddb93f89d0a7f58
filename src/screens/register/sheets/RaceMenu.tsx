import type { ReactElement } from 'react';

import { type MenuItem, MenuSheet } from '@/components/MenuSheet';
import { RaceTimesRow } from '@/components/RaceTimesRow';
import { SurfaceCard } from '@/components/SurfaceCard';
import { canRecallStart, findReinstatableAttempt } from '@/core/regatta/raceLifecycle';
import { getAttempts } from '@/core/regatta/races';
import { abandonRace, recallStart, reinstateRace } from '@/store/actions/raceActions';

import type { RegisterPartProps } from '../registerSheet';

export function RaceMenu({ register, onChangeSheet }: RegisterPartProps): ReactElement {
  const { regatta, boatClass, race, target, finishers, unfinishedEntries } = register;
  const canInsertBoat = !race.isAbandoned && finishers.length > 0 && unfinishedEntries.length > 0;
  const canEditStartTime = !race.isAbandoned && regatta.event.timerEnabled && !race.countdown;
  const earlierAttemptItems = getAttempts(regatta.races, race)
    .slice(0, -1)
    .map((attempt): MenuItem => ({
      title: `View abandoned attempt ${attempt.attempt}`,
      icon: 'history',
      onPress: () => onChangeSheet({ kind: 'attempt', attempt }),
    }));

  return (
    <MenuSheet
      title={`Race ${race.number}`}
      subtitle={boatClass.name}
      onDismiss={() => onChangeSheet(null)}
      items={[
        canRecallStart(race) && {
          title: 'General recall',
          description: 'Clears the start, OCS and UFD. BFD and ZFP stay.',
          icon: 'restart',
          onPress: () => recallStart(target),
        },
        canInsertBoat && {
          title: 'Insert a missed boat',
          icon: 'playlist-plus',
          onPress: () => onChangeSheet({ kind: 'missedBoat' }),
        },
        canEditStartTime && {
          title: race.startAt === null ? 'Set the start time' : 'Correct the start time',
          icon: 'clock-edit-outline',
          onPress: () => onChangeSheet({ kind: 'startTime' }),
        },
        ...earlierAttemptItems,
        findReinstatableAttempt(regatta.races, race) && {
          title: 'Reinstate the abandoned race',
          description: 'Its finishes are scored again',
          icon: 'flag-outline',
          onPress: () => reinstateRace(target),
        },
        !race.isAbandoned && {
          title: 'Abandon race',
          description: 'Its records stay readable and are not scored',
          icon: 'flag-off-outline',
          destructive: true,
          onPress: () => abandonRace(target),
        },
      ]}
    >
      {regatta.event.timerEnabled && (
        <SurfaceCard>
          <RaceTimesRow race={race} />
        </SurfaceCard>
      )}
    </MenuSheet>
  );
}
