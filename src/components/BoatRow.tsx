import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { createThemedStyles, SCREEN_MARGIN } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layoutStyles';
import { SailIdText } from './SailIdText';

export interface BoatRowProps extends Omit<PressableProps, 'style' | 'children'> {
  sailId: string;
  name: string;
  /** A second line under the name. */
  detail?: string;
  highlightedDigits?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A full-width list row for one boat. It stays opaque while pressed, since a swipe action may lie behind it. */
export function BoatRow({
  sailId,
  name,
  detail,
  highlightedDigits,
  leading,
  trailing,
  ...pressableProps
}: BoatRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`${sailId}, ${name}`}
      {...pressableProps}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      {leading}
      <View style={styles.sailId}>
        <SailIdText sailId={sailId} highlightedDigits={highlightedDigits} />
      </View>
      <View style={layout.fill}>
        <AppText color={detail ? 'text' : 'secondaryText'} dense>
          {name}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="secondaryText" dense>
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Pressable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  pressedRow: { backgroundColor: palette.primaryContainer },
  sailId: { minWidth: 100, maxWidth: '44%' },
}));
