import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { layout } from './layoutStyles';
import { useIsShortScreen } from './useIsShortScreen';

interface MessagePanelProps {
  /** Without an icon the panel shows the brand mark. */
  icon?: IconName;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to list, and says what to do next. */
export function MessagePanel({ icon, title, message, children }: MessagePanelProps): ReactElement {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <ScrollView style={layout.fill} contentContainerStyle={styles.panel} keyboardShouldPersistTaps="handled">
      {icon && !isShortScreen && (
        <View style={styles.iconCircle}>
          <AppIcon name={icon} color="primary" size={44} />
        </View>
      )}
      {!icon && (
        <View style={styles.brandHalo}>
          <View style={styles.brandCircle}>
            <BrandMark size={96} />
          </View>
        </View>
      )}
      <AppText variant="headline" role="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  iconCircle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 48,
    backgroundColor: palette.primaryContainer,
  },
  brandHalo: { padding: 16, borderRadius: 92, backgroundColor: palette.primaryContainer },
  brandCircle: { padding: 28, borderRadius: 76, backgroundColor: palette.signalBlue },
  title: { marginTop: 12, textAlign: 'center' },
  message: { maxWidth: 320, marginBottom: 12, textAlign: 'center' },
}));
