import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { isRaceScored } from '@/core/regatta/races';
import { getById } from '@/utils/collections';
import { formatList, formatOrdinal } from '@/utils/text';

import type { RegisterPartProps } from '../registerSheet';

/** Asks about this race's unidentified boats, and names the other races that hold one, who may belong here. */
export function UnidentifiedNotices({
  register: { regatta, race, finishers },
  onChangeSheet,
}: RegisterPartProps): ReactElement {
  const otherRaceNames = regatta.races
    .filter(
      (other) =>
        other !== race && isRaceScored(other) && other.finishes.some(({ competitorId }) => competitorId === null),
    )
    .map(({ classId, number }) => `${getById(regatta.event.classes, classId).name} race ${number}`);
  return (
    <>
      {finishers
        .filter(({ finish }) => finish.competitorId === null)
        .map(({ finish, place }) => (
          <Notice
            key={finish.id}
            tone="warning"
            icon="help-circle-outline"
            title={`Who finished ${formatOrdinal(place)}?`}
            message="Until she is identified or removed, she holds that place."
            action={{ label: 'Identify', onPress: () => onChangeSheet({ kind: 'unidentified', finish }) }}
          />
        ))}
      {otherRaceNames.length > 0 && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          message={`A boat is still unidentified in ${formatList(otherRaceNames)}. Open that race to say who she is.`}
        />
      )}
    </>
  );
}
