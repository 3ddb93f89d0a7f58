import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceChips } from '@/components/ChoiceChips';
import { FormTextField } from '@/components/FormTextField';
import { layout } from '@/components/layoutStyles';
import type { Choice } from '@/components/RadioList';
import { SwitchRow } from '@/components/SwitchRow';
import type { AdjustmentFormValues } from '@/core/regatta/adjustmentForm';
import { SCORING_CODES } from '@/core/scoring/scoringCodes';

import type { AdjustmentFormProps } from './adjustmentFormProps';

const REDRESS_CHOICES: Choice<AdjustmentFormValues['redressMethod']>[] = [
  { value: null, label: 'Entered points' },
  { value: 'allRaces', label: 'Average of all races' },
  { value: 'earlierRaces', label: 'Average of earlier races' },
];

/** The fields that the chosen code needs. */
export function CodeOptions({ form: { control, setValue } }: AdjustmentFormProps): ReactElement | null {
  const [code, nonExcludable, redressMethod] = useWatch({ control, name: ['code', 'nonExcludable', 'redressMethod'] });
  if (code === null) return null;

  switch (SCORING_CODES[code].kind) {
    case 'nonFinisher':
      if (code !== 'DSQ') return null;
      return (
        <SwitchRow
          title="Non-excludable"
          description="Cannot be discarded; shown as DNE"
          value={nonExcludable}
          onChange={(value) => setValue('nonExcludable', value)}
        />
      );
    case 'penalty':
      return (
        <View style={layout.fieldRow}>
          <View style={layout.fill}>
            <FormTextField
              control={control}
              name="penaltyPercent"
              label="Percentage"
              hint="Of the DNF score"
              keyboardType="number-pad"
              selectTextOnFocus
            />
          </View>
          <View style={layout.fill}>
            <FormTextField
              control={control}
              name="penaltyCount"
              label="Penalties"
              hint="In this race"
              keyboardType="number-pad"
              selectTextOnFocus
            />
          </View>
        </View>
      );
    case 'enteredPoints':
      return (
        <>
          {code === 'RDG' && (
            <ChoiceChips
              label="Redress, or race-officer duty"
              choices={REDRESS_CHOICES}
              value={redressMethod}
              onChange={(value) => setValue('redressMethod', value)}
            />
          )}
          {(code !== 'RDG' || redressMethod === null) && (
            <FormTextField control={control} name="points" label="Points" keyboardType="decimal-pad" />
          )}
        </>
      );
  }
}
