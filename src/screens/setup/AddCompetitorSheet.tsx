import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ActionButton } from '@/components/ActionButton';
import { ButtonRow } from '@/components/ButtonRow';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import type { CompetitorInput } from '@/core/regatta/competitors';
import { describeLateEntry } from '@/core/regatta/setupWarnings';
import { createCompetitorSchema } from '@/core/regatta/validation';
import type { Regatta } from '@/types';

import { CompetitorFields } from './CompetitorFields';

interface AddCompetitorSheetProps {
  regatta: Regatta;
  classId: string;
  /** Set when one particular boat is entered. The form then adds only her. */
  initialSailId?: string;
  onAdd: (input: CompetitorInput) => void;
  onDismiss: () => void;
}

export function AddCompetitorSheet({
  regatta,
  classId,
  initialSailId,
  onAdd,
  onDismiss,
}: AddCompetitorSheetProps): ReactElement {
  const [lastAdded, setLastAdded] = useState<CompetitorInput | null>(null);
  const form = useForm({
    defaultValues: { sailId: initialSailId ?? '', name: '', classId, divisionId: null },
    resolver: zodResolver(createCompetitorSchema(regatta.event)),
  });
  const lateEntryWarning = describeLateEntry(regatta, useWatch({ control: form.control, name: 'classId' }));
  const canAddAnother = initialSailId === undefined;

  const saveAndClose = form.handleSubmit((input) => {
    onAdd(input);
    onDismiss();
  });

  const saveAndAddAnother = form.handleSubmit((input) => {
    onAdd(input);
    setLastAdded(input);
    form.setFocus('sailId');
    form.reset({ ...input, sailId: '', name: '' }, { keepFieldsRef: true });
  });

  return (
    <FormSheet
      title="New competitor"
      subtitle={lastAdded ? `Added ${lastAdded.sailId}, ${lastAdded.name}` : undefined}
      isDirty={form.formState.isDirty}
      onDismiss={onDismiss}
      footer={
        <ButtonRow>
          {canAddAnother && (
            <ActionButton label="Save and add another" emphasis="secondary" onPress={saveAndAddAnother} />
          )}
          <ActionButton label="Save" onPress={saveAndClose} />
        </ButtonRow>
      }
    >
      <CompetitorFields
        event={regatta.event}
        form={form}
        autoFocus
        onSubmit={canAddAnother ? saveAndAddAnother : saveAndClose}
      />
      {lateEntryWarning && <Notice tone="warning" icon="clock-alert-outline" message={lateEntryWarning} />}
    </FormSheet>
  );
}
