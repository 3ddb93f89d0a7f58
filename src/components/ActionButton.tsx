import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';

import { DENSE_TEXT_MAX_SCALE, TEXT_STYLES, TOUCH_TARGET, usePalette } from '@/theme';

import type { IconName } from './AppIcon';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}

interface ActionButtonProps extends Action {
  emphasis?: 'primary' | 'secondary' | 'text';
  destructive?: boolean;
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const MODES = { primary: 'contained', secondary: 'contained-tonal', text: 'text' } as const;

export function ActionButton({
  label,
  onPress,
  emphasis = 'primary',
  destructive,
  style,
  ...buttonProps
}: ActionButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Button
      {...buttonProps}
      mode={MODES[emphasis]}
      onPress={() => onPress()}
      accessibilityLabel={label}
      theme={destructive ? { colors: { primary: palette.error, onPrimary: palette.onError } } : undefined}
      maxFontSizeMultiplier={DENSE_TEXT_MAX_SCALE}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={TEXT_STYLES.bodyStrong}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: TOUCH_TARGET / 2 },
  content: { minHeight: TOUCH_TARGET },
});
