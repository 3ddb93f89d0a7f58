import type { ReactElement } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { StatusTag } from '@/components/StatusTag';
import { VirtualList } from '@/components/VirtualList';
import { recordFinish } from '@/store/actions/finishActions';
import { createThemedStyles } from '@/theme';
import type { Entry } from '@/types';
import { formatOrdinal } from '@/utils/text';

import type { RegisterPartProps } from '../registerSheet';
import { SwipeRow } from './SwipeRow';

export function RacingList({ register, onChangeSheet }: RegisterPartProps): ReactElement {
  const styles = useStyles();
  const { race, target, unfinishedEntries, codesByCompetitorId } = register;

  function renderEntry({ competitorId, sailId, name }: Entry): ReactElement {
    const code = codesByCompetitorId.get(competitorId);
    return (
      <SwipeRow
        direction="left"
        swipeLabel={formatOrdinal(race.finishes.length + 1)}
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
  }

  return (
    <>
      <VirtualList
        data={unfinishedEntries}
        keyExtractor={(entry) => entry.competitorId}
        renderItem={({ item }) => renderEntry(item)}
      />
      {race.finishes.length === 0 && (
        <AppText variant="caption" color="secondaryText" dense style={styles.hint}>
          Swipe left to finish a boat. Hold for a code.
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  hint: { paddingVertical: 6, borderTopWidth: 1, borderColor: palette.divider, textAlign: 'center' },
}));
