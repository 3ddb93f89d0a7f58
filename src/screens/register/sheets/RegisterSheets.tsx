import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/MenuSheet';
import { RaceTimesRow } from '@/components/RaceTimesRow';
import { Sheet } from '@/components/Sheet';
import { START_SEQUENCES, type StartSequenceName } from '@/core/regatta/countdown';
import { identifyAsNewCompetitor, insertMissedFinish, moveFinish } from '@/store/actions/finishActions';
import { beginCountdown } from '@/store/actions/raceActions';
import { describeBoat } from '@/store/actions/raceTarget';

import { AddCompetitorSheet } from '../../setup/AddCompetitorSheet';
import { AbandonedRecords } from '../boats/AbandonedRecords';
import type { RegisterPartProps, RegisterSheet } from '../registerSheet';
import { AssignFinishSheet } from './AssignFinishSheet';
import { BoatMenu } from './BoatMenu';
import { BoatPickerSheet } from './BoatPickerSheet';
import { CloseRaceSheet } from './CloseRaceSheet';
import { PlacePickerSheet } from './PlacePickerSheet';
import { RaceMenu } from './RaceMenu';
import { StartTimeSheet } from './StartTimeSheet';
import { UnidentifiedBoatMenu } from './UnidentifiedBoatMenu';

interface RegisterSheetsProps extends RegisterPartProps {
  sheet: RegisterSheet;
}

export function RegisterSheets({ sheet, ...partProps }: RegisterSheetsProps): ReactElement {
  const { register, onChangeSheet } = partProps;
  const { regatta, race, target } = register;
  const dismissSheet = (): void => onChangeSheet(null);

  switch (sheet.kind) {
    case 'raceMenu':
      return <RaceMenu {...partProps} />;
    case 'closeRace':
      return <CloseRaceSheet {...partProps} />;
    case 'startTime':
      return <StartTimeSheet race={race} target={target} onDismiss={dismissSheet} />;
    case 'startSequence':
      return (
        <MenuSheet
          title="Start countdown"
          subtitle="It begins with the warning signal, when you tap."
          onDismiss={dismissSheet}
          items={Object.entries(START_SEQUENCES).map(([name, { label, description }]) => ({
            title: label,
            description,
            icon: 'timer-outline',
            onPress: () => beginCountdown(target, name as StartSequenceName),
          }))}
        />
      );
    case 'boat':
      return <BoatMenu {...partProps} competitorId={sheet.competitorId} />;
    case 'unidentified':
      return <UnidentifiedBoatMenu {...partProps} finish={sheet.finish} />;
    case 'assign':
      return <AssignFinishSheet {...partProps} finish={sheet.finish} />;
    case 'enterAsNew':
      return (
        <AddCompetitorSheet
          regatta={regatta}
          classId={race.classId}
          initialSailId={sheet.finish.sailDigits ?? ''}
          onAdd={(input) => identifyAsNewCompetitor(target, sheet.finish, input)}
          onDismiss={dismissSheet}
        />
      );
    case 'missedBoat':
      return (
        <BoatPickerSheet
          title="Which boat was missed?"
          boats={register.unfinishedEntries}
          onSelect={(entry) => onChangeSheet({ kind: 'insert', entry })}
          onDismiss={dismissSheet}
        />
      );
    case 'insert':
      return (
        <PlacePickerSheet
          title={`Insert ${sheet.entry.sailId}`}
          register={register}
          code={register.codesByCompetitorId.get(sheet.entry.competitorId)}
          onSelect={(index) => insertMissedFinish(target, sheet.entry.competitorId, index)}
          onDismiss={dismissSheet}
        />
      );
    case 'move':
      return (
        <PlacePickerSheet
          title={`Move ${describeBoat(target, sheet.finish.competitorId)}`}
          register={register}
          movedFinish={sheet.finish}
          onSelect={(index) => moveFinish(target, sheet.finish, index)}
          onDismiss={dismissSheet}
        />
      );
    case 'attempt':
      return (
        <Sheet
          title={`Race ${race.number}, attempt ${sheet.attempt.attempt}`}
          subtitle="Abandoned and not scored"
          containsList
          onDismiss={dismissSheet}
        >
          <RaceTimesRow race={sheet.attempt} />
          <AbandonedRecords regatta={regatta} attempt={sheet.attempt} />
        </Sheet>
      );
  }
}
