import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme';

import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { IconAction } from './IconAction';
import { layout } from './layoutStyles';

interface ScreenFrameProps {
  title: string;
  /** Without it the header shows the brand mark. */
  onBack?: () => void;
  headerActions?: ReactNode;
  /** Shown under the title, or beside it in landscape. */
  tabs?: ReactNode;
  /** True when the children extend under the home indicator and apply that inset themselves. */
  extendsToBottomEdge?: boolean;
  children: ReactNode;
}

export function ScreenFrame({
  title,
  onBack,
  headerActions,
  tabs,
  extendsToBottomEdge,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, sideInsets, { paddingTop: insets.top }]}>
        <View style={styles.titleRow}>
          {onBack ? (
            <IconAction icon="arrow-left" label="Back" color="onBrand" onPress={() => onBack()} />
          ) : (
            <View style={styles.brandMark}>
              <BrandMark size={36} />
            </View>
          )}
          <AppText variant={onBack ? 'title' : 'headline'} color="onBrand" role="heading" dense style={layout.fill}>
            {title}
          </AppText>
          {tabs && isLandscape && <View style={styles.inlineTabs}>{tabs}</View>}
          {headerActions}
        </View>
        {tabs && !isLandscape && <View style={styles.tabs}>{tabs}</View>}
      </View>
      <View style={[layout.fill, sideInsets, !extendsToBottomEdge && { paddingBottom: insets.bottom }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { backgroundColor: palette.brand },
  titleRow: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  brandMark: { padding: 12 },
  tabs: { paddingHorizontal: 12, paddingBottom: 8 },
  inlineTabs: { width: 360, marginHorizontal: 8, marginVertical: 4 },
}));
