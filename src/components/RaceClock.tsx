import type { ReactElement } from 'react';

import { formatDuration } from '@/utils/time';

import { AppText, type AppTextProps } from './AppText';
import { useCurrentTime } from './useCurrentTime';

interface RaceClockProps extends AppTextProps {
  startAt: number;
}

/** Shows the time since `startAt`, or with a minus sign the time until it. Only this component renders on a tick. */
export function RaceClock({ startAt, ...textProps }: RaceClockProps): ReactElement {
  const elapsedSeconds = Math.floor((useCurrentTime(startAt) - startAt) / 1000);
  return (
    <AppText role="timer" dense {...textProps}>
      {`${elapsedSeconds < 0 ? '−' : ''}${formatDuration(Math.abs(elapsedSeconds))}`}
    </AppText>
  );
}
