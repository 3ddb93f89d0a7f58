import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { MultiTouchButton } from '@/components/MultiTouchButton';
import { useIsShortScreen } from '@/components/useIsShortScreen';
import { CONTROL_RADIUS, createThemedStyles, TOUCH_TARGET } from '@/theme';

interface DigitKeysProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function DigitKeys({ onDigit, onDelete, onClose }: DigitKeysProps): ReactElement {
  const styles = useStyles();
  const height = useIsShortScreen() ? TOUCH_TARGET : 64;

  const renderKey = (label: string, onPress: () => void, content: ReactNode): ReactElement => (
    <MultiTouchButton key={label} label={label} onPress={onPress} style={[styles.touchTarget, { height }]}>
      <View style={styles.key}>{content}</View>
    </MultiTouchButton>
  );
  const renderDigitKey = (digit: string): ReactElement =>
    renderKey(
      digit,
      () => onDigit(digit),
      <AppText variant="clockSmall" dense>
        {digit}
      </AppText>,
    );

  return (
    <View style={styles.keys}>
      {[...'123456789'].map(renderDigitKey)}
      {renderKey('Close the keypad', onClose, <AppIcon name="format-list-bulleted" color="text" />)}
      {renderDigitKey('0')}
      {renderKey('Delete a digit', onDelete, <AppIcon name="backspace-outline" color="text" />)}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  keys: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  touchTarget: { width: '33.3%', padding: 4 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.primaryContainer,
  },
}));
