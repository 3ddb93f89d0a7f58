import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { ButtonRow } from '@/components/ButtonRow';
import { Notice } from '@/components/Notice';
import { findNextRace, isRaceOver } from '@/core/regatta/races';
import { reinstateRace, resailRace } from '@/store/actions/raceActions';

import type { RegisterRace } from '../useRegisterRace';

interface RaceStateNoticeProps {
  register: RegisterRace;
  onSelectRaceNumber: (number: number) => void;
}

/** Says that a race is closed or abandoned, and offers what comes next. */
export function RaceStateNotice({ register, onSelectRaceNumber }: RaceStateNoticeProps): ReactElement | null {
  const { regatta, boatClass, race, target } = register;
  if (!isRaceOver(race)) return null;

  const nextRace = findNextRace(regatta.races, boatClass);
  const nextAction = nextRace && {
    label: `Go to race ${nextRace.number}`,
    onPress: () => onSelectRaceNumber(nextRace.number),
  };
  if (race.isAbandoned) {
    return (
      <>
        <Notice
          tone="warning"
          icon="flag-off-outline"
          title={`Race ${race.number} is abandoned`}
          message="It is not scored."
          action={nextAction}
        />
        <ButtonRow>
          <ActionButton label="Reinstate" emphasis="secondary" onPress={() => reinstateRace(target)} />
          <ActionButton label="Resail" onPress={() => resailRace(target)} />
        </ButtonRow>
      </>
    );
  }
  return (
    <Notice
      tone="success"
      icon="check-circle-outline"
      title={`Race ${race.number} is closed`}
      message={nextRace ? undefined : 'This class has used all its planned races.'}
      action={nextAction}
    />
  );
}
