import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '@/components/ActionButton';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { adjustmentFormSchema, EMPTY_ADJUSTMENT_FORM } from '@/core/regatta/adjustmentForm';
import { getEffectiveAdjustments } from '@/core/regatta/adjustments';
import { findRecordedPlace } from '@/core/regatta/finishOrder';
import { getRace } from '@/core/regatta/races';
import { getScoreRow } from '@/core/scoring/competitorResults';
import { describeAdjustment } from '@/core/scoring/scoringCodes';
import { useRaceTarget } from '@/hooks/useRaceTarget';
import { useStandings } from '@/hooks/useStandings';
import { removeAdjustment, saveAdjustment } from '@/store/actions/adjustmentActions';
import type { Regatta, ScoreRef } from '@/types';
import { formatOrdinal, joinWithDots } from '@/utils/text';

import { AdjustmentEffect } from './AdjustmentEffect';
import { CodeOptions } from './CodeOptions';
import { CodePicker } from './CodePicker';

interface AdjustSheetProps {
  regatta: Regatta;
  scoreRef: ScoreRef;
  onDismiss: () => void;
}

export function AdjustSheet({ regatta, scoreRef, onDismiss }: AdjustSheetProps): ReactElement {
  const { classId, competitorId } = scoreRef;
  const target = useRaceTarget(regatta.event.id, scoreRef);
  const standings = useStandings(regatta, classId);
  const form = useForm({ defaultValues: EMPTY_ADJUSTMENT_FORM, resolver: zodResolver(adjustmentFormSchema) });

  const race = getRace(regatta.races, scoreRef);
  const { entry } = getScoreRow(standings.rows, competitorId);
  const place = findRecordedPlace(race, competitorId);
  const currentAdjustments = getEffectiveAdjustments(race).get(competitorId) ?? [];

  const submitForm = form.handleSubmit((input) => {
    saveAdjustment(target, { ...input, competitorId });
    onDismiss();
  });

  function removeCurrentAdjustment(adjustmentId: string): void {
    removeAdjustment(target, adjustmentId);
    if (!form.formState.isDirty) onDismiss();
  }

  return (
    <FormSheet
      title="Adjust score"
      subtitle={joinWithDots([
        entry.sailId,
        `Race ${race.number}`,
        place !== undefined && formatOrdinal(place),
        entry.name,
      ])}
      isDirty={form.formState.isDirty}
      onDismiss={onDismiss}
      footer={<ActionButton label="Save" onPress={submitForm} />}
    >
      {currentAdjustments.map((adjustment) => (
        <Notice
          key={adjustment.id}
          tone="warning"
          icon="gavel"
          title={`Now ${describeAdjustment(adjustment)}`}
          message={adjustment.reason}
          action={{ label: 'Remove', onPress: () => removeCurrentAdjustment(adjustment.id) }}
        />
      ))}
      <CodePicker form={form} />
      <CodeOptions form={form} />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <AdjustmentEffect form={form} regatta={regatta} standings={standings} scoreRef={scoreRef} />
    </FormSheet>
  );
}
