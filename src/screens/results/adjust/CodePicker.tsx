import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { CodeGrid } from '@/components/CodeGrid';
import { MenuSheet } from '@/components/MenuSheet';
import { getCodeMeaning, getDisplayCode, NON_EXCLUDABLE_CODE, SCORING_CODES } from '@/core/scoring/scoringCodes';
import type { ScoringCode } from '@/types';

import type { AdjustmentFormProps } from './adjustmentFormProps';

const COMMON_CODES: ScoringCode[] = ['DNF', 'DNS', 'OCS', 'DSQ', 'RET', 'RDG', 'MAN'];
const OTHER_CODES: ScoringCode[] = ['DNC', 'UFD', 'BFD', 'NSC', 'SCP', 'ZFP', 'DPI'];

export function CodePicker({ form: { control, setValue } }: AdjustmentFormProps): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  const {
    field: { value: code, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code' });
  const nonExcludable = useWatch({ control, name: 'nonExcludable' });
  const isOtherCode = code !== null && OTHER_CODES.includes(code);

  function selectNonExcludableDisqualification(): void {
    setValue('nonExcludable', true);
    onChange('DSQ');
  }

  return (
    <>
      <CodeGrid
        buttons={[
          ...COMMON_CODES.map((commonCode) => ({
            label: commonCode === 'MAN' ? 'Points' : commonCode,
            meaning: getCodeMeaning(commonCode),
            isSelected: commonCode === code,
            onPress: () => onChange(commonCode),
          })),
          {
            label: isOtherCode ? `${code}…` : 'More…',
            meaning: 'The other codes',
            isSelected: isOtherCode,
            onPress: () => setIsListOpen(true),
          },
        ]}
      />
      {code ? (
        <AppText color="secondaryText">
          <AppText variant="bodyStrong">{`${getCodeMeaning(getDisplayCode({ code, nonExcludable }))}.`}</AppText>
          {SCORING_CODES[code].kind === 'nonFinisher'
            ? ' Any boats behind her move up.'
            : ' The other boats keep their places.'}
        </AppText>
      ) : (
        <AppText color={error ? 'error' : 'secondaryText'}>
          {error?.message ?? 'Choose how she is scored in this race.'}
        </AppText>
      )}
      {isListOpen && (
        <MenuSheet
          title="More codes"
          onDismiss={() => setIsListOpen(false)}
          items={[
            ...OTHER_CODES.map((otherCode) => ({
              title: otherCode,
              description: getCodeMeaning(otherCode),
              onPress: () => onChange(otherCode),
            })),
            {
              title: NON_EXCLUDABLE_CODE,
              description: getCodeMeaning(NON_EXCLUDABLE_CODE),
              onPress: selectNonExcludableDisqualification,
            },
          ]}
        />
      )}
    </>
  );
}
