import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { FilterChip } from '@/components/FilterChip';
import { layout } from '@/components/layoutStyles';
import { useIsShortScreen } from '@/components/useIsShortScreen';
import { getEntriesInSailOrder } from '@/core/regatta/entries';
import type { ListedFinisher } from '@/core/regatta/finisherList';
import type { Finisher } from '@/core/regatta/finishes';
import { getFinishingRace, isRaceClosed, isRaceOpen } from '@/core/regatta/races';
import { useRuntime } from '@/hooks/useRuntime';
import { recordFinish, removeFinish } from '@/store/actions/finishActions';
import type { RaceTarget } from '@/store/actions/raceTarget';
import { showToast } from '@/store/toasts';
import { createThemedStyles, SCREEN_MARGIN } from '@/theme';
import type { Race, Regatta } from '@/types';
import { formatOrdinal } from '@/utils/text';

import { DigitKeys } from './DigitKeys';
import { KeypadMatches } from './KeypadMatches';
import { chooseRaceForUnlistedBoat, findKeypadMatches, findLatestFinisher, type KeypadClass } from './keypadModel';
import { LatestFinishNotice } from '../boats/LatestFinishNotice';
import { UnlistedBoatButton } from '../boats/UnlistedBoatButton';

interface KeypadViewProps {
  regatta: Regatta;
  selectedRace: Race;
  onClose: () => void;
}

const MAX_DIGIT_COUNT = 7;

export function KeypadView({ regatta: { event, races }, selectedRace, onClose }: KeypadViewProps): ReactElement {
  const styles = useStyles();
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const [digits, setDigits] = useState('');
  const [switchesByClassId, setSwitchesByClassId] = useState<Partial<Record<string, boolean>>>({});

  const classEntries = useMemo(
    () => event.classes.map((boatClass) => ({ boatClass, entries: getEntriesInSailOrder(event, boatClass.id) })),
    [event],
  );
  const keypadClasses = classEntries
    .map((item) => ({
      ...item,
      race: item.boatClass.id === selectedRace.classId ? selectedRace : getFinishingRace(races, item.boatClass),
    }))
    .filter(({ race }) => !race.isAbandoned);
  const isSelectedRaceOver = isRaceClosed(selectedRace) && keypadClasses.some(({ race }) => isRaceOpen(race));
  const isSwitchedOn = ({ race }: KeypadClass): boolean =>
    switchesByClassId[race.classId] ?? (isRaceOpen(race) || (race === selectedRace && !isSelectedRaceOver));
  const activeClasses = keypadClasses.filter(isSwitchedOn);
  const unlistedBoatRace = chooseRaceForUnlistedBoat(activeClasses, selectedRace);
  const latest = findLatestFinisher(activeClasses);

  const getTarget = ({ classId, number }: Race): RaceTarget => ({ runtime, eventId: event.id, classId, number });

  function finishBoat(race: Race, finisher: Finisher): void {
    recordFinish(getTarget(race), finisher);
    setDigits('');
  }

  function undoFinish(race: Race, { finish, place, sailId }: ListedFinisher): void {
    removeFinish(getTarget(race), finish);
    showToast(runtime, `Undone: ${formatOrdinal(place)} place for ${sailId}`);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.classes}
        contentContainerStyle={[layout.row, layout.screenMargins]}
      >
        {keypadClasses.map((keypadClass) => {
          const { boatClass, race } = keypadClass;
          return (
            <FilterChip
              key={boatClass.id}
              kind="checkbox"
              label={`${boatClass.name} · R${race.number}${isRaceClosed(race) ? ' closed' : ''}`}
              selected={isSwitchedOn(keypadClass)}
              onPress={() => setSwitchesByClassId({ ...switchesByClassId, [boatClass.id]: !isSwitchedOn(keypadClass) })}
            />
          );
        })}
      </ScrollView>
      <KeypadMatches
        matches={findKeypadMatches(activeClasses, digits)}
        digits={digits}
        hasActiveClass={activeClasses.length > 0}
        onFinish={({ keypadClass, entry }) => finishBoat(keypadClass.race, { competitorId: entry.competitorId })}
      />
      <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, 8) }]}>
        {(digits === '' || !isShortScreen) && (
          <LatestFinishNotice
            finisher={latest?.finisher}
            className={activeClasses.length > 1 ? latest?.boatClass.name : undefined}
            emptyText="Nobody has finished yet"
            action={latest && { label: 'Undo', onPress: () => undoFinish(latest.race, latest.finisher) }}
          />
        )}
        <View style={styles.entryRow}>
          <AppText variant="clock" aria-label={`Typed digits: ${digits || 'none'}`} dense>
            {digits}
          </AppText>
          <View style={styles.caret} />
          {unlistedBoatRace && (
            <UnlistedBoatButton
              onPress={() => finishBoat(unlistedBoatRace, { competitorId: null, sailDigits: digits })}
            />
          )}
        </View>
        <DigitKeys
          onDigit={(digit) => setDigits((typed) => (typed + digit).slice(0, MAX_DIGIT_COUNT))}
          onDelete={() => setDigits((typed) => typed.slice(0, -1))}
          onClose={onClose}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  classes: { flexGrow: 0, flexShrink: 0, marginVertical: 6 },
  panel: {
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: palette.surface,
  },
  entryRow: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingLeft: 8 },
  caret: { width: 3, height: 34, marginLeft: 2, marginRight: 'auto', backgroundColor: palette.highlight },
}));
