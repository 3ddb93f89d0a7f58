import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { VirtualList } from '@/components/VirtualList';
import { createThemedStyles } from '@/theme';

import type { RegisterPartProps } from '../registerSheet';
import { RacingRow } from './RacingRow';

export function RacingList({ register, onChangeSheet }: RegisterPartProps): ReactElement {
  const styles = useStyles();
  const { race, target, unfinishedEntries, codesByCompetitorId } = register;

  return (
    <>
      <VirtualList
        data={unfinishedEntries}
        keyExtractor={(entry) => entry.competitorId}
        renderItem={({ item }) => (
          <RacingRow
            entry={item}
            code={codesByCompetitorId.get(item.competitorId)}
            target={target}
            onChangeSheet={onChangeSheet}
          />
        )}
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
