import { type ReactElement, useCallback, useEffect } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { MessagePanel } from '@/components/MessagePanel';
import { ScreenFrame } from '@/components/ScreenFrame';
import { isRaceInProgress } from '@/core/regatta/races';
import { useRegatta } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import type { EventTab, ScreenProps } from '@/types/navigation';

import { EventTabs } from './EventTabs';
import { ShareButton } from './ShareButton';
import { RegisterTab } from '../register/RegisterTab';
import { ResultsTab } from '../results/ResultsTab';
import { SetupTab } from '../setup/SetupTab';

export function EventScreen({ navigation, route }: ScreenProps<'Event'>): ReactElement {
  const { eventId, tab, classId, raceNumber } = route.params;
  const { device } = useRuntime().services;
  const regatta = useRegatta(eventId);
  const { classes } = regatta.event;
  const selectedClass = classes.find(({ id }) => id === classId);
  const racingClassIds = regatta.races.filter(isRaceInProgress).map((race) => race.classId);
  const boatClass = selectedClass ?? classes.find(({ id }) => racingClassIds.includes(id)) ?? classes.at(0);

  // With the timer off, nothing marks a race as begun before its first finish.
  const isRacing = racingClassIds.length > 0 || (tab === 'register' && !regatta.event.timerEnabled);
  useEffect(() => (isRacing ? device.keepScreenAwake() : undefined), [device, isRacing]);
  const selectTab = useCallback((newTab: EventTab) => navigation.setParams({ tab: newTab }), [navigation]);

  function renderTab(): ReactElement {
    if (tab === 'setup') return <SetupTab regatta={regatta} navigation={navigation} />;
    if (!boatClass) {
      return (
        <MessagePanel
          icon="sail-boat"
          title="No classes yet"
          message="Add a class and its competitors, then record the first race here."
        >
          <ActionButton label="Go to Setup" onPress={() => selectTab('setup')} />
        </MessagePanel>
      );
    }
    if (tab === 'results')
      return <ResultsTab key={boatClass.id} regatta={regatta} boatClass={boatClass} navigation={navigation} />;
    const isRaceNumberValid =
      selectedClass !== undefined && raceNumber !== undefined && raceNumber <= selectedClass.maxRaces;
    return (
      <RegisterTab
        regatta={regatta}
        boatClass={boatClass}
        raceNumber={isRaceNumberValid ? raceNumber : null}
        navigation={navigation}
      />
    );
  }

  return (
    <ScreenFrame
      title={regatta.event.name}
      onBack={navigation.pop}
      headerActions={<ShareButton eventId={eventId} onPress={() => navigation.navigate('Share', { eventId })} />}
      tabs={<EventTabs value={tab} onChange={selectTab} />}
      extendsToBottomEdge
    >
      {renderTab()}
    </ScreenFrame>
  );
}
