import type { ReactElement } from 'react';

import { getEntriesInSailOrder } from '@/core/regatta/entries';
import { hasFinished } from '@/core/regatta/finishOrder';
import { canStartRace } from '@/core/regatta/raceLifecycle';
import { searchBySailNumber } from '@/core/regatta/search';
import { listRacesAtCrossing } from '@/core/regatta/unidentifiedFinishes';
import { identifyFinish } from '@/store/actions/finishActions';
import type { Entry, Finish, Race, Regatta, ScoreRef } from '@/types';

import type { RegisterPartProps } from '../registerSheet';
import { BoatPickerSheet } from './BoatPickerSheet';

interface AssignFinishSheetProps extends RegisterPartProps {
  finish: Finish;
}

type Candidate = Entry & ScoreRef & { detail: string };

/** Lists who `finish` can be, and in which race: those whose number has its digits, then its class, then the rest. */
function listCandidates({ event, races }: Regatta, sourceRace: Race, finish: Finish): Candidate[] {
  const candidates = event.classes.flatMap((boatClass) =>
    listRacesAtCrossing(races, sourceRace, finish.id, boatClass)
      .filter((race, index) => index === 0 || !canStartRace(race))
      .flatMap((race) =>
        getEntriesInSailOrder(event, boatClass.id)
          .filter(({ competitorId }) => !hasFinished(race, competitorId))
          .map((entry) => ({
            ...entry,
            classId: race.classId,
            number: race.number,
            detail: `Race ${race.number} · ${boatClass.name}`,
          })),
      ),
  );
  const digitMatches = finish.sailDigits
    ? searchBySailNumber(candidates, finish.sailDigits, ({ sailId }) => sailId)
    : [];
  return [
    ...new Set([...digitMatches, ...candidates.filter(({ classId }) => classId === sourceRace.classId), ...candidates]),
  ];
}

export function AssignFinishSheet({
  register: { regatta, race, target },
  finish,
  onChangeSheet,
}: AssignFinishSheetProps): ReactElement {
  function assignFinish(candidate: Candidate): void {
    identifyFinish(target, finish, candidate);
    onChangeSheet(null);
  }

  return (
    <BoatPickerSheet
      title="Which boat was it?"
      boats={listCandidates(regatta, race, finish)}
      onSelect={assignFinish}
      onDismiss={() => onChangeSheet(null)}
    />
  );
}
