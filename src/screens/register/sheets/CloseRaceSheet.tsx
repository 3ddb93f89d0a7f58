import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { getEntriesWithoutRecord } from '@/core/regatta/adjustments';
import { getClassRaces, isRaceRunning } from '@/core/regatta/races';
import { abandonRace, closeRace } from '@/store/actions/raceActions';
import { formatCount } from '@/utils/text';

import type { RegisterPartProps } from '../registerSheet';
import { NonFinisherPicker } from './NonFinisherPicker';
import { UnidentifiedNotices } from './UnidentifiedNotices';

export function CloseRaceSheet({ register, onChangeSheet }: RegisterPartProps): ReactElement {
  const { regatta, boatClass, race, target, entries, finishers } = register;
  const [dncCompetitorIds, setDncCompetitorIds] = useState<readonly string[]>([]);
  const [closingsByRaceId, setClosingsByRaceId] = useState<Partial<Record<string, boolean>>>({});
  const dismissSheet = (): void => onChangeSheet(null);

  if (finishers.length === 0) {
    return (
      <ConfirmDialog
        title="Nobody has finished"
        message="A race without a finish counts as not started and is not scored. If it will not be completed, abandon it."
        confirmLabel="Abandon race"
        cancelLabel="Keep racing"
        destructive
        onConfirm={() => abandonRace(target)}
        onDismiss={dismissSheet}
      />
    );
  }

  const remainingEntries = getEntriesWithoutRecord(race, entries);
  const earlierOpenRaces = getClassRaces(regatta.races, race.classId).filter(
    (other) => other.number < race.number && isRaceRunning(other),
  );

  function confirmClosing(): void {
    for (const { id, number } of earlierOpenRaces) if (closingsByRaceId[id]) closeRace({ ...target, number }, []);
    closeRace(target, dncCompetitorIds);
    dismissSheet();
  }

  return (
    <Sheet
      title={`Close race ${race.number}?`}
      subtitle={`${boatClass.name} · ${finishers.length} finished`}
      onDismiss={dismissSheet}
      footer={<ActionButton label={`Close race ${race.number}`} icon="check-circle-outline" onPress={confirmClosing} />}
    >
      <UnidentifiedNotices register={register} onChangeSheet={onChangeSheet} />
      {earlierOpenRaces.map((other) => (
        <SwitchRow
          key={other.id}
          title={`Also close race ${other.number}`}
          description={`It is still open. ${formatCount(getEntriesWithoutRecord(other, entries).length, 'boat')} would score DNF.`}
          value={closingsByRaceId[other.id] ?? false}
          onChange={(isClosing) => setClosingsByRaceId({ ...closingsByRaceId, [other.id]: isClosing })}
        />
      ))}
      {remainingEntries.length > 0 ? (
        <NonFinisherPicker
          entries={remainingEntries}
          dncCompetitorIds={dncCompetitorIds}
          onChange={setDncCompetitorIds}
        />
      ) : (
        <AppText>Every boat has a place or a code. You can still correct the race afterwards.</AppText>
      )}
    </Sheet>
  );
}
