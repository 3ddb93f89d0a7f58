import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '@/components/ActionButton';
import { ButtonRow } from '@/components/ButtonRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FormSheet } from '@/components/FormSheet';
import type { CompetitorInput } from '@/core/regatta/competitors';
import { describeCompetitorDeletion, describeMove } from '@/core/regatta/setupWarnings';
import { createCompetitorSchema } from '@/core/regatta/validation';
import { useRuntime } from '@/hooks/useRuntime';
import { deleteCompetitor, updateCompetitor } from '@/store/actions/setupActions';
import type { Competitor, Regatta } from '@/types';

import { CompetitorFields } from './CompetitorFields';

interface EditCompetitorSheetProps {
  regatta: Regatta;
  competitor: Competitor;
  onDismiss: () => void;
}

export function EditCompetitorSheet({ regatta, competitor, onDismiss }: EditCompetitorSheetProps): ReactElement {
  const runtime = useRuntime();
  const { event } = regatta;
  const { id, sailId, name, classId, divisionId } = competitor;
  const [pendingMove, setPendingMove] = useState<{ input: CompetitorInput; warning: string } | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useForm({
    defaultValues: { sailId, name, classId, divisionId },
    resolver: zodResolver(createCompetitorSchema(event, id)),
  });

  function saveCompetitor(input: CompetitorInput): void {
    updateCompetitor(runtime, event.id, id, input);
    onDismiss();
  }

  function confirmDeletion(): void {
    deleteCompetitor(runtime, event.id, id);
    onDismiss();
  }

  const submitForm = form.handleSubmit((input) => {
    const warning = describeMove(regatta, competitor, input);
    if (warning) setPendingMove({ input, warning });
    else saveCompetitor(input);
  });

  return (
    <>
      <FormSheet
        title="Edit competitor"
        isDirty={form.formState.isDirty}
        onDismiss={onDismiss}
        footer={
          <ButtonRow>
            <ActionButton label="Delete competitor" emphasis="text" destructive onPress={() => setIsDeleting(true)} />
            <ActionButton label="Save" onPress={submitForm} />
          </ButtonRow>
        }
      >
        <CompetitorFields event={event} form={form} autoFocus={false} onSubmit={submitForm} />
      </FormSheet>
      {pendingMove && (
        <ConfirmDialog
          title={`Move ${sailId}?`}
          message={pendingMove.warning}
          confirmLabel="Move"
          onConfirm={() => saveCompetitor(pendingMove.input)}
          onDismiss={() => setPendingMove(null)}
        />
      )}
      {isDeleting && (
        <ConfirmDialog
          title={`Delete ${sailId}, ${name}?`}
          message={describeCompetitorDeletion(regatta, id)}
          confirmLabel="Delete"
          destructive
          onConfirm={confirmDeletion}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
