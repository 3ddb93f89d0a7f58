import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SCREEN_MARGIN } from '@/theme';

import { type Action, ActionButton } from './ActionButton';

/** A screen's one confirming button, fixed at its bottom edge. */
export function SubmitBar(action: Action): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 12) }]}>
      <ActionButton {...action} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    paddingTop: 12,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
}));
