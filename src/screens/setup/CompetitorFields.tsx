import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { ChoiceChips } from '@/components/ChoiceChips';
import { FormTextField } from '@/components/FormTextField';
import { createNamedChoices } from '@/components/RadioList';
import { getClassDivisions } from '@/core/regatta/classes';
import type { CompetitorInput } from '@/core/regatta/competitors';
import type { RegattaEvent } from '@/types';

interface CompetitorFieldsProps {
  event: RegattaEvent;
  form: UseFormReturn<CompetitorInput, unknown, CompetitorInput>;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function CompetitorFields({ event, form, autoFocus, onSubmit }: CompetitorFieldsProps): ReactElement {
  const { control, setValue, setFocus, clearErrors } = form;
  const [classId, divisionId] = useWatch({ control, name: ['classId', 'divisionId'] });
  const divisions = getClassDivisions(event, classId);

  function selectClass(newClassId: string): void {
    if (newClassId === classId) return;
    setValue('classId', newClassId, { shouldDirty: true });
    setValue('divisionId', null);
    clearErrors('sailId');
  }

  return (
    <>
      <FormTextField
        control={control}
        name="sailId"
        label="Sail ID"
        autoFocus={autoFocus}
        autoCapitalize="characters"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('name')}
      />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
      <ChoiceChips label="Class" choices={createNamedChoices(event.classes)} value={classId} onChange={selectClass} />
      {divisions.length > 0 && (
        <ChoiceChips<string | null>
          label="Division"
          choices={[{ value: null, label: 'None' }, ...createNamedChoices(divisions)]}
          value={divisionId}
          onChange={(value) => setValue('divisionId', value, { shouldDirty: true })}
        />
      )}
    </>
  );
}
