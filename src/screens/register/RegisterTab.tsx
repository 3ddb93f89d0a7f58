import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { BottomActionBar } from '@/components/BottomActionBar';
import { MessagePanel } from '@/components/MessagePanel';
import { useIsShortScreen } from '@/components/useIsShortScreen';
import { getDefaultRace, getRace, isRaceClosed, isRaceInProgress, isRaceOver } from '@/core/regatta/races';
import { useAppState } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { showToast } from '@/store/toasts';
import { undoLastAction } from '@/store/undoHistory';
import type { BoatClass, Regatta } from '@/types';
import type { EventNavigation } from '@/types/navigation';

import { BoatArea } from './boats/BoatArea';
import { RaceHeader } from './header/RaceHeader';
import { KeypadView } from './keypad/KeypadView';
import type { RegisterSheet } from './registerSheet';
import { RegisterSheets } from './sheets/RegisterSheets';
import { useRegisterRace } from './useRegisterRace';

interface RegisterTabProps {
  regatta: Regatta;
  boatClass: BoatClass;
  /** Null shows the class's default race. */
  raceNumber: number | null;
  navigation: EventNavigation;
}

const DOUBLE_TAP_INTERVAL_MS = 500;

export function RegisterTab({ regatta, boatClass, raceNumber, navigation }: RegisterTabProps): ReactElement {
  const runtime = useRuntime();
  const isShortScreen = useIsShortScreen();
  const { event, races } = regatta;
  const race =
    raceNumber === null
      ? getDefaultRace(races, boatClass)
      : getRace(races, { classId: boatClass.id, number: raceNumber });
  const register = useRegisterRace(regatta, race);
  const canUndo = useAppState((state) => Boolean(state.undoStepsByEventId[event.id]?.length));
  const view = useAppState((state) => state.settings.registerView);
  const [sheet, setSheet] = useState<RegisterSheet | null>(null);
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const keypadCloseTimeRef = useRef(-Infinity);

  // On Android a row swipe that starts at the screen's edge is the system's Back. The header's arrow sends POP instead.
  usePreventRemove(isKeypadOpen || isRaceInProgress(race), ({ data: { action } }) => {
    if (isKeypadOpen) setIsKeypadOpen(false);
    else if (action.type === 'GO_BACK') showToast(runtime, 'A race is on. To leave, use the arrow at the top.');
    else navigation.dispatch(action);
  });
  // The default race changes when it is closed or abandoned. Selecting it keeps it on screen.
  useEffect(() => {
    if (raceNumber === null) navigation.setParams({ classId: race.classId, raceNumber: race.number });
  }, [navigation, raceNumber, race.classId, race.number]);

  function closeKeypad(): void {
    keypadCloseTimeRef.current = performance.now();
    setIsKeypadOpen(false);
  }

  function undoAction(): void {
    // Undo appears where the keypad's close key was, and a double tap on that key must not remove a finish.
    if (performance.now() - keypadCloseTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    const raceRef = undoLastAction(runtime, event.id);
    if (raceRef) navigation.setParams({ classId: raceRef.classId, raceNumber: raceRef.number });
  }

  if (isKeypadOpen) {
    return <KeypadView regatta={regatta} selectedRace={race} onClose={closeKeypad} />;
  }
  const hasBoats = register.entries.length > 0 || race.finishes.length > 0;
  return (
    <>
      <RaceHeader
        register={register}
        isCompact={view === 'grid' || isShortScreen}
        onSelectRace={(classId, number) => navigation.setParams({ classId, raceNumber: number })}
        onChangeSheet={setSheet}
      />
      {hasBoats ? (
        <BoatArea key={`${race.id}/${isRaceClosed(race)}`} register={register} view={view} onChangeSheet={setSheet} />
      ) : (
        <MessagePanel
          icon="account-multiple-outline"
          title="No competitors yet"
          message={`Add or import the competitors of ${boatClass.name} to record their finishes.`}
        >
          <ActionButton label="Go to Setup" onPress={() => navigation.setParams({ tab: 'setup' })} />
        </MessagePanel>
      )}
      <BottomActionBar
        backgroundColor={hasBoats && view === 'list' ? 'surface' : 'background'}
        left={{ label: 'Undo', icon: 'undo', disabled: !canUndo, onPress: undoAction }}
        main={{ label: 'Keypad', icon: 'dialpad', onPress: () => setIsKeypadOpen(true) }}
        right={{
          label: 'Close race',
          icon: 'check-circle-outline',
          disabled: isRaceOver(race),
          onPress: () => setSheet({ kind: 'closeRace' }),
        }}
      />
      {sheet && <RegisterSheets register={register} sheet={sheet} onChangeSheet={setSheet} />}
    </>
  );
}
