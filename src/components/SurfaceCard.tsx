import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_RADIUS, createThemedStyles } from '@/theme';

interface SurfaceCardProps extends ViewProps {
  /** True for a card of ListRows, which bring their own vertical spacing. */
  containsRows?: boolean;
}

export function SurfaceCard({ containsRows, style, ...viewProps }: SurfaceCardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, containsRows && styles.rowCard, style]} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    paddingHorizontal: 16,
    paddingVertical: 16,
    gap: 8,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  rowCard: { paddingVertical: 4, gap: 0 },
}));
