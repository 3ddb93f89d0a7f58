import { memo, type ReactElement } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { StatusTag } from '@/components/StatusTag';
import { useRaceValue } from '@/hooks/useRaceTarget';
import { recordFinish } from '@/store/actions/finishActions';
import type { RaceTarget } from '@/store/actions/raceTarget';
import type { Entry } from '@/types';
import { formatOrdinal } from '@/utils/text';

import type { RegisterPartProps } from '../registerSheet';
import { SwipeRow } from './SwipeRow';

interface RacingRowProps extends Pick<RegisterPartProps, 'onChangeSheet'> {
  entry: Entry;
  code: string | undefined;
  target: RaceTarget;
}

/** The only part of a row that renders when another boat finishes. */
function NextPlace({ target }: Pick<RacingRowProps, 'target'>): string {
  return useRaceValue(target, (race) => formatOrdinal(race.finishes.length + 1));
}

export const RacingRow = memo(function RacingRow({ entry, code, target, onChangeSheet }: RacingRowProps): ReactElement {
  const { competitorId, sailId, name } = entry;
  return (
    <SwipeRow
      direction="left"
      swipeLabel={<NextPlace target={target} />}
      sailId={sailId}
      name={name}
      aria-label={[sailId, name, code].filter(Boolean).join(', ')}
      trailing={
        <>
          {code && <StatusTag tone="error" label={code} />}
          <AppIcon name="chevron-double-left" />
        </>
      }
      onSwipe={() => recordFinish(target, { competitorId })}
      onOpenOptions={() => onChangeSheet({ kind: 'boat', competitorId })}
    />
  );
});
