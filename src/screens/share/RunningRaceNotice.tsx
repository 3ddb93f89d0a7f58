import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/Notice';
import type { Race, Regatta } from '@/types';

import type { RegisterSheet } from '../register/registerSheet';
import { RegisterSheets } from '../register/sheets/RegisterSheets';
import { useRegisterRace } from '../register/useRegisterRace';

interface RunningRaceNoticeProps {
  regatta: Regatta;
  race: Race;
}

export function RunningRaceNotice({ regatta, race }: RunningRaceNoticeProps): ReactElement {
  const register = useRegisterRace(regatta, race);
  const [sheet, setSheet] = useState<RegisterSheet | null>(null);
  return (
    <>
      <Notice
        tone="warning"
        icon="timer-sand"
        title={`${register.boatClass.name} race ${race.number} is still open`}
        message="It is shared with its finishers so far, and counts once it is closed."
        action={{ label: 'Close race', onPress: () => setSheet({ kind: 'closeRace' }) }}
      />
      {sheet && <RegisterSheets register={register} sheet={sheet} onChangeSheet={setSheet} />}
    </>
  );
}
