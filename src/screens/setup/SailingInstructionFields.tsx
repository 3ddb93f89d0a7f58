import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '@/components/FormTextField';
import { GroupHeading } from '@/components/GroupHeading';
import { type Choice, RadioList } from '@/components/RadioList';
import { SwitchRow } from '@/components/SwitchRow';
import type { ClassInput } from '@/core/regatta/classes';
import { type ClassFormValues, resizeDiscardThresholds } from '@/core/regatta/validation';
import { formatOrdinal } from '@/utils/text';

interface SailingInstructionFieldsProps {
  form: UseFormReturn<ClassFormValues, unknown, ClassInput>;
}

const NON_FINISHER_CHOICES: Choice<ClassInput['nonFinisherPointsRule']>[] = [
  { value: 'seriesEntries', label: 'Entries + 1', description: 'The standard, rule A5.2' },
  {
    value: 'startingArea',
    label: 'Boats that came + 1',
    description: 'Rule A5.3, for a long series. DNC stays entries + 1.',
  },
];

const TIE_BREAK_CHOICES: Choice<ClassInput['tieBreakRule']>[] = [
  { value: 'appendixA', label: 'Standard', description: 'Rule A8: best scores, then the last race' },
  { value: 'appendixB', label: 'Windsurfing', description: 'Rule B8: discarded scores first' },
];

const AS_EDIT = { shouldDirty: true };

export function SailingInstructionFields({ form: { control, setValue } }: SailingInstructionFieldsProps): ReactElement {
  const [deductions, thresholds, nonFinisherPointsRule, tieBreakRule] = useWatch({
    control,
    name: ['deductions', 'discardThresholds', 'nonFinisherPointsRule', 'tieBreakRule'],
  });
  const suggestedThresholds = resizeDiscardThresholds([], deductions);
  return (
    <>
      <SwitchRow
        title="Set when each deduction applies"
        description={
          suggestedThresholds.length > 0
            ? 'Otherwise they apply from the second race'
            : 'The class needs a deduction first'
        }
        disabled={suggestedThresholds.length === 0}
        value={thresholds.length > 0}
        onChange={(isOn) => setValue('discardThresholds', isOn ? suggestedThresholds : [], AS_EDIT)}
      />
      {thresholds.map((_, index) => (
        <FormTextField
          key={index}
          control={control}
          name={`discardThresholds.${index}`}
          label={`Races sailed for the ${formatOrdinal(index + 1)} deduction`}
          keyboardType="number-pad"
          selectTextOnFocus
        />
      ))}
      <View>
        <GroupHeading>Points for non-finishers</GroupHeading>
        <RadioList
          label="Points for non-finishers"
          choices={NON_FINISHER_CHOICES}
          value={nonFinisherPointsRule}
          onChange={(value) => setValue('nonFinisherPointsRule', value, AS_EDIT)}
        />
      </View>
      <View>
        <GroupHeading>Tie-break</GroupHeading>
        <RadioList
          label="Tie-break"
          choices={TIE_BREAK_CHOICES}
          value={tieBreakRule}
          onChange={(value) => setValue('tieBreakRule', value, AS_EDIT)}
        />
      </View>
    </>
  );
}
