import type { ReactElement } from 'react';

import { getRaceAtCrossing } from '@/core/regatta/finishes';
import { hasFinished } from '@/core/regatta/finishOrder';
import { sortBySailId } from '@/core/regatta/sailIds';
import { searchBySailNumber } from '@/core/regatta/search';
import { identifyFinish } from '@/store/actions/finishActions';
import type { Competitor, Finish, Race, Regatta } from '@/types';

import type { RegisterPartProps } from '../registerSheet';
import { BoatPickerSheet } from './BoatPickerSheet';

interface AssignFinishSheetProps extends RegisterPartProps {
  finish: Finish;
}

/** Lists the competitors that `finish` can be: those whose number has its digits, then its class, then the rest. */
function listCandidates(regatta: Regatta, race: Race, finish: Finish): (Competitor & { detail: string })[] {
  const candidates = regatta.event.classes.flatMap((boatClass) => {
    const targetRace = getRaceAtCrossing(regatta, race, finish, boatClass.id);
    if (targetRace.isAbandoned) return [];
    const competitors = regatta.event.competitors.filter(
      ({ id, classId }) => classId === boatClass.id && !hasFinished(targetRace, id),
    );
    return sortBySailId(competitors, ({ sailId }) => sailId).map((competitor) => ({
      ...competitor,
      detail: `${boatClass.name} · Race ${targetRace.number}`,
    }));
  });
  const digitMatches = finish.sailDigits
    ? searchBySailNumber(candidates, finish.sailDigits, ({ sailId }) => sailId)
    : [];
  return [
    ...new Set([...digitMatches, ...candidates.filter(({ classId }) => classId === race.classId), ...candidates]),
  ];
}

export function AssignFinishSheet({
  register: { regatta, race, target },
  finish,
  onChangeSheet,
}: AssignFinishSheetProps): ReactElement {
  function assignFinish(competitor: Competitor): void {
    identifyFinish(target, finish, competitor);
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
