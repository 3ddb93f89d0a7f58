import { AppText } from '@/components/AppText';
import type { BoatRowProps } from '@/components/BoatRow';
import { RankBadge } from '@/components/RankBadge';
import { StatusTag } from '@/components/StatusTag';
import type { ListedFinisher } from '@/core/regatta/finisherList';
import { formatOrdinal } from '@/utils/text';
import { formatDuration } from '@/utils/time';

/** Returns how a finisher looks in any BoatRow: her place, and her code or her time behind the first boat. */
export function getFinisherRowProps(
  { place, isInDeadHeat, sailId, name, gapSec }: ListedFinisher,
  code: string | undefined,
): BoatRowProps {
  const gap = gapSec !== null && (
    <AppText variant="caption" color="secondaryText" dense>
      {`+${formatDuration(gapSec)}`}
    </AppText>
  );
  return {
    sailId,
    name,
    detail: isInDeadHeat ? 'Dead heat' : undefined,
    'aria-label': [formatOrdinal(place), sailId, name, code].filter(Boolean).join(', '),
    leading: <RankBadge rank={place} />,
    trailing: code ? <StatusTag tone="error" label={code} /> : gap,
  };
}
