import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_RADIUS, SCREEN_MARGIN, type Tone, TONE_COLORS, TOUCH_TARGET, usePalette } from '@/theme';

import type { Action } from './ActionButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  action?: Action;
  /** Spans the screen, without rounded corners. */
  fullWidth?: boolean;
  /** Keeps the title to one line, so that the height is constant. */
  dense?: boolean;
}

export function Notice({ tone, icon, title, message, action, fullWidth, dense }: NoticeProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = TONE_COLORS[tone];
  const accentColor = tone === 'info' ? 'primary' : foreground;
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, fullWidth && styles.fullWidth, { backgroundColor: palette[background] }]}
    >
      <AppIcon name={icon} color={accentColor} size={22} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="label" color={foreground} dense={dense}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="bodyStrong" color={tone === 'warning' ? 'primary' : accentColor} dense>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: CONTROL_RADIUS,
  },
  fullWidth: { paddingHorizontal: SCREEN_MARGIN, borderRadius: 0 },
  text: { flex: 1, paddingVertical: 10 },
  action: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
});
