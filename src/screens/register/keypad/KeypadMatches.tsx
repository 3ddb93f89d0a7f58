import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { BoatRow } from '@/components/BoatRow';
import { layout } from '@/components/layoutStyles';
import { StatusTag } from '@/components/StatusTag';
import { VirtualList } from '@/components/VirtualList';
import { createThemedStyles } from '@/theme';
import { formatOrdinal, joinWithDots } from '@/utils/text';

import type { KeypadMatch } from './keypadModel';

interface KeypadMatchesProps {
  matches: KeypadMatch[];
  digits: string;
  hasActiveClass: boolean;
  onFinish: (match: KeypadMatch) => void;
}

function getEmptyText(digits: string, hasActiveClass: boolean): string {
  if (!hasActiveClass) return 'Switch on a class above to search it.';
  return digits === ''
    ? 'Type the last two digits of a sail number, then tap the boat.'
    : `No sail number has ${digits}. Tap Not on the list to hold her place.`;
}

export function KeypadMatches({ matches, digits, hasActiveClass, onFinish }: KeypadMatchesProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<KeypadMatch>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [digits]);

  function renderMatch(match: KeypadMatch): ReactElement {
    const { keypadClass, entry, place, code } = match;
    const nextPlace = formatOrdinal(keypadClass.race.finishes.length + 1);
    const finishButton = (
      <View style={styles.finishButton}>
        <AppIcon name="flag-checkered" color="onPrimary" size={18} />
        <AppText variant="bodyStrong" color="onPrimary" dense>
          {nextPlace}
        </AppText>
      </View>
    );
    return (
      <BoatRow
        sailId={entry.sailId}
        name={entry.name}
        detail={joinWithDots([keypadClass.boatClass.name, code])}
        highlightedDigits={digits}
        aria-label={`${entry.sailId}, ${entry.name}, ${keypadClass.boatClass.name}, ${place ? `finished ${formatOrdinal(place)}` : `record ${nextPlace}`}`}
        trailing={
          place ? <StatusTag tone="success" icon="check" label={`Was ${formatOrdinal(place)}`} /> : finishButton
        }
        onPress={() => onFinish(match)}
      />
    );
  }

  if (matches.length === 0) {
    return (
      <View style={styles.empty}>
        <AppText color="secondaryText" dense numberOfLines={3} style={layout.centeredText}>
          {getEmptyText(digits, hasActiveClass)}
        </AppText>
      </View>
    );
  }
  // Without keys the rows stay in the order of the matches, which is the order that a screen reader follows.
  return (
    <VirtualList
      ref={listRef}

      data={matches}
      renderItem={({ item }) => renderMatch(item)}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  empty: { flex: 1, justifyContent: 'center', paddingHorizontal: 40 },
  finishButton: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 14,
    borderRadius: 22,
    backgroundColor: palette.primary,
  },
}));
