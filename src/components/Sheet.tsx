import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SCREEN_MARGIN } from '@/theme';

import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { layout } from './layoutStyles';
import { useModalFocus } from './ModalBackground';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onDismiss: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** True when the children include a virtualized list. The sheet then has a fixed height and does not scroll them. */
  containsList?: boolean;
  children: ReactNode;
}

/** A modal panel at the bottom of the screen. It is shown for as long as it is mounted. */
export function Sheet({ title, subtitle, onDismiss, footer, containsList, children }: SheetProps): ReactElement {
  useModalFocus();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [heightAboveKeyboard, setHeightAboveKeyboard] = useState(window.height);
  const maxHeight = heightAboveKeyboard - insets.top - 24;
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={layout.fill} onLayout={({ nativeEvent }) => setHeightAboveKeyboard(nativeEvent.layout.height)}>
          <Modal visible onDismiss={onDismiss} overlayAccessibilityLabel="Dismiss" style={styles.wrapper}>
            <View
              role="dialog"
              aria-label={title}
              style={[
                styles.sheet,
                { maxHeight, paddingBottom: Math.max(insets.bottom, 12) },
                containsList && { height: maxHeight },
              ]}
            >
              <View style={styles.header}>
                <View style={styles.titles}>
                  <AppText variant="title" role="heading" dense numberOfLines={2}>
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText color="secondaryText" dense numberOfLines={2}>
                      {subtitle}
                    </AppText>
                  ) : null}
                </View>
                <IconAction icon="close" label="Close" color="text" onPress={onDismiss} />
              </View>
              {containsList ? (
                <View style={styles.listContent}>{children}</View>
              ) : (
                <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                  {children}
                </ScrollView>
              )}
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  wrapper: { justifyContent: 'flex-end', marginTop: 0, marginBottom: 0 },
  sheet: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: palette.surface,
  },
  header: { flexDirection: 'row', paddingTop: 12, paddingBottom: 4, paddingLeft: SCREEN_MARGIN, paddingRight: 4 },
  titles: { flex: 1, justifyContent: 'center' },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  listContent: { flex: 1, gap: 8, paddingTop: 8 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
}));
