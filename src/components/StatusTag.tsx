import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONE_COLORS, usePalette } from '@/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { layout } from './layoutStyles';

export interface StatusTagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function StatusTag({ label, tone, icon, accessibilityLabel }: StatusTagProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: palette[background] }]}>
      {icon && <AppIcon name={icon} color={foreground} size={16} />}
      <AppText
        variant="captionStrong"
        color={foreground}
        aria-label={accessibilityLabel}
        dense
        numberOfLines={3}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 5,
    borderRadius: 8,
  },
});
