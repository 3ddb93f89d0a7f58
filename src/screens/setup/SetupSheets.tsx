import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { MenuSheet } from '@/components/MenuSheet';
import { TextPromptSheet } from '@/components/TextPromptSheet';
import { getClassDivisions } from '@/core/regatta/classes';
import { describeClassDeletion } from '@/core/regatta/setupWarnings';
import { createUniqueNameSchema } from '@/core/regatta/validation';
import { useRuntime } from '@/hooks/useRuntime';
import { addCompetitor, deleteClass, deleteDivision, saveDivision } from '@/store/actions/setupActions';
import type { Regatta } from '@/types';

import { AddCompetitorSheet } from './AddCompetitorSheet';
import { ClassFormSheet } from './ClassFormSheet';
import { EditCompetitorSheet } from './EditCompetitorSheet';
import type { SetupSheet } from './setupSheet';

interface SetupSheetsProps {
  regatta: Regatta;
  sheet: SetupSheet;
  onChangeSheet: (sheet: SetupSheet | null) => void;
}

export function SetupSheets({ regatta, sheet, onChangeSheet }: SetupSheetsProps): ReactElement {
  const runtime = useRuntime();
  const { event } = regatta;
  const dismissSheet = (): void => onChangeSheet(null);

  switch (sheet.kind) {
    case 'classForm':
      return <ClassFormSheet regatta={regatta} boatClass={sheet.boatClass} onDismiss={dismissSheet} />;
    case 'classMenu': {
      const { boatClass } = sheet;
      return (
        <MenuSheet
          title={boatClass.name}
          onDismiss={dismissSheet}
          items={[
            {
              title: 'Edit class',
              icon: 'pencil-outline',
              onPress: () => onChangeSheet({ kind: 'classForm', boatClass }),
            },
            {
              title: 'Add a competitor',
              icon: 'account-plus-outline',
              onPress: () => onChangeSheet({ kind: 'addCompetitor', classId: boatClass.id }),
            },
            {
              title: 'Delete class',
              icon: 'trash-can-outline',
              destructive: true,
              onPress: () => onChangeSheet({ kind: 'deleteClass', boatClass }),
            },
          ]}
        />
      );
    }
    case 'deleteClass':
      return (
        <ConfirmDialog
          title={`Delete ${sheet.boatClass.name}?`}
          message={describeClassDeletion(regatta, sheet.boatClass.id)}
          confirmLabel="Delete"
          destructive
          onConfirm={() => deleteClass(runtime, event.id, sheet.boatClass.id)}
          onDismiss={dismissSheet}
        />
      );
    case 'divisionForm': {
      const { classId, division } = sheet;
      const otherDivisions = getClassDivisions(event, classId).filter(({ id }) => id !== division?.id);
      return (
        <TextPromptSheet
          title={division ? 'Rename division' : 'New division'}
          label="Division name"
          hint="A division has its own ranking within the class."
          initialText={division?.name}
          autoCapitalize="words"
          schema={createUniqueNameSchema(
            'division',
            otherDivisions.map(({ name }) => name),
          )}
          onSubmit={(name) => saveDivision(runtime, event.id, { classId, name }, division?.id)}
          onDismiss={dismissSheet}
        />
      );
    }
    case 'divisionMenu': {
      const { division } = sheet;
      return (
        <MenuSheet
          title={division.name}
          onDismiss={dismissSheet}
          items={[
            {
              title: 'Rename division',
              icon: 'pencil-outline',
              onPress: () => onChangeSheet({ kind: 'divisionForm', classId: division.classId, division }),
            },
            {
              title: 'Delete division',
              icon: 'trash-can-outline',
              destructive: true,
              onPress: () => onChangeSheet({ kind: 'deleteDivision', division }),
            },
          ]}
        />
      );
    }
    case 'deleteDivision':
      return (
        <ConfirmDialog
          title={`Delete ${sheet.division.name}?`}
          message="The division’s own ranking goes. Its competitors stay in the class with their scores."
          confirmLabel="Delete"
          destructive
          onConfirm={() => deleteDivision(runtime, event.id, sheet.division.id)}
          onDismiss={dismissSheet}
        />
      );
    case 'addCompetitor':
      return (
        <AddCompetitorSheet
          regatta={regatta}
          classId={sheet.classId ?? event.competitors.at(-1)?.classId ?? event.classes[0].id}
          onAdd={(input) => addCompetitor(runtime, event.id, input)}
          onDismiss={dismissSheet}
        />
      );
    case 'editCompetitor':
      return <EditCompetitorSheet regatta={regatta} competitor={sheet.competitor} onDismiss={dismissSheet} />;
  }
}
