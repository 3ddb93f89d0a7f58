import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useIsShortScreen } from '@/components/useIsShortScreen';
import { listTieNotes } from '@/core/scoring/rankSeries';
import { usePalette } from '@/theme';
import type { ScoreRow } from '@/types';

interface TieNotesProps {
  rows: readonly ScoreRow[];
}

/** Explains the table's first tie under it, and the others on request. */
export function TieNotes({ rows }: TieNotesProps): ReactElement | null {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [isListOpen, setIsListOpen] = useState(false);
  const isShortScreen = useIsShortScreen();
  const notes = listTieNotes(rows);
  if (notes.length === 0) return null;
  return (
    <View style={{ paddingBottom: insets.bottom, backgroundColor: palette.primaryContainer }}>
      <Notice
        tone="info"
        icon="scale-balance"
        title={notes[0].summary}
        message={isShortScreen ? undefined : notes[0].detail}
        action={
          notes.length > 1 || isShortScreen
            ? { label: notes.length > 1 ? `${notes.length} ties` : 'Why', onPress: () => setIsListOpen(true) }
            : undefined
        }
        fullWidth
      />
      {isListOpen && (
        <Sheet title="Ties" onDismiss={() => setIsListOpen(false)}>
          <View>
            {notes.map(({ summary, detail }) => (
              <ListRow key={detail} icon="scale-balance" title={summary} description={detail} />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
