import { type ReactElement, useState } from 'react';

import { TextPromptSheet } from '@/components/TextPromptSheet';
import { formatRaceTimes } from '@/core/regatta/raceTimes';
import { createStartTimeSchema } from '@/core/regatta/validation';
import { correctStartTime } from '@/store/actions/raceActions';
import type { RaceTarget } from '@/store/actions/raceTarget';
import type { Race } from '@/types';

interface StartTimeSheetProps {
  race: Race;
  target: RaceTarget;
  onDismiss: () => void;
}

export function StartTimeSheet({ race, target, onDismiss }: StartTimeSheetProps): ReactElement {
  const [openedAt] = useState(Date.now);
  return (
    <TextPromptSheet
      title={`Start of race ${race.number}`}
      label="Start time"
      hint="24-hour clock, such as 14:10:00 or 1410."
      initialText={formatRaceTimes(race).start ?? ''}
      schema={createStartTimeSchema(race, openedAt)}
      keyboardType="numbers-and-punctuation"
      selectTextOnFocus
      onSubmit={(startAt) => correctStartTime(target, startAt)}
      onDismiss={onDismiss}
    />
  );
}
