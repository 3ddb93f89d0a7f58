import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppIcon } from '@/components/AppIcon';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { layout } from '@/components/layoutStyles';
import { ListRow } from '@/components/ListRow';
import { DEFAULT_CLASS_OPTIONS } from '@/core/regatta/classes';
import { getHighestUsedRaceNumber } from '@/core/regatta/races';
import { type ClassFormValues, createClassSchema, resizeDiscardThresholds } from '@/core/regatta/validation';
import { useRuntime } from '@/hooks/useRuntime';
import { saveClass } from '@/store/actions/setupActions';
import type { BoatClass, Regatta } from '@/types';
import { MAX_DEDUCTIONS, MAX_RACES } from '@/types/limits';

import { RulesSummary } from './RulesSummary';
import { SailingInstructionFields } from './SailingInstructionFields';

interface ClassFormSheetProps {
  regatta: Regatta;
  /** Undefined adds a class. */
  boatClass: BoatClass | undefined;
  onDismiss: () => void;
}

function getInitialValues(boatClass: BoatClass | undefined): ClassFormValues {
  const { deductions, maxRaces, discardThresholds, nonFinisherPointsRule, tieBreakRule } =
    boatClass ?? DEFAULT_CLASS_OPTIONS;
  return {
    name: boatClass?.name ?? '',
    deductions: String(deductions),
    maxRaces: String(maxRaces),
    discardThresholds: discardThresholds?.map(String) ?? [],
    nonFinisherPointsRule,
    tieBreakRule,
  };
}

export function ClassFormSheet({ regatta: { event, races }, boatClass, onDismiss }: ClassFormSheetProps): ReactElement {
  const runtime = useRuntime();
  const [areInstructionsShown, setAreInstructionsShown] = useState(false);
  const otherNames = event.classes.filter(({ id }) => id !== boatClass?.id).map(({ name }) => name);
  const schema = createClassSchema(otherNames, boatClass ? getHighestUsedRaceNumber(races, boatClass.id) : 0);
  const form = useForm({ defaultValues: getInitialValues(boatClass), resolver: zodResolver(schema) });
  const { control, formState, getValues, setValue, setFocus, handleSubmit } = form;

  const submitForm = handleSubmit(
    (input) => {
      saveClass(runtime, event.id, input, boatClass?.id);
      onDismiss();
    },
    (errors) => errors.discardThresholds && setAreInstructionsShown(true),
  );

  function handleDeductionsChange(deductionsText: string): void {
    const thresholds = getValues('discardThresholds');
    if (thresholds.length > 0) setValue('discardThresholds', resizeDiscardThresholds(thresholds, deductionsText));
  }

  const numberProps = { control, keyboardType: 'number-pad', selectTextOnFocus: true } as const;
  return (
    <FormSheet
      title={boatClass ? 'Edit class' : 'New class'}
      subtitle="Scoring system: Low Point"
      isDirty={formState.isDirty}
      onDismiss={onDismiss}
      footer={<ActionButton label="Save" onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Class name"
        autoFocus={!boatClass}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('maxRaces')}
      />
      <View style={layout.fieldRow}>
        <View style={layout.fill}>
          <FormTextField {...numberProps} name="maxRaces" label="Planned races" hint={`1 to ${MAX_RACES}`} />
        </View>
        <View style={layout.fill}>
          <FormTextField
            {...numberProps}
            name="deductions"
            label="Deductions"
            hint={`0 to ${MAX_DEDUCTIONS}`}
            onChangeText={handleDeductionsChange}
          />
        </View>
      </View>
      <ListRow
        icon="book-open-variant-outline"
        title="Sailing instructions"
        description="Deductions, non-finishers and ties"
        trailing={<AppIcon name={areInstructionsShown ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setAreInstructionsShown(!areInstructionsShown)}
      />
      {areInstructionsShown && <SailingInstructionFields form={form} />}
      <RulesSummary control={control} />
    </FormSheet>
  );
}
