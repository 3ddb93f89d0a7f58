import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/components/layoutStyles';
import { Notice } from '@/components/Notice';
import { useAppState } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { usePalette } from '@/theme';

/** Shows a failed write above every screen until a retry succeeds. */
export function SaveFailureFrame({ children }: PropsWithChildren): ReactElement {
  const { writeQueue } = useRuntime();
  const palette = usePalette();
  const hasUnsavedChanges = useAppState((state) => state.hasUnsavedChanges);
  const insets = useSafeAreaInsets();
  const childInsets = useMemo(() => (hasUnsavedChanges ? { ...insets, top: 0 } : insets), [hasUnsavedChanges, insets]);
  return (
    <View style={layout.fill}>
      {hasUnsavedChanges && (
        <View style={{ paddingTop: insets.top, backgroundColor: palette.brand }}>
          <Notice
            tone="error"
            icon="content-save-alert-outline"
            title="Your latest changes are not saved"
            message="Keep Fleetline open, free some space on this phone, then retry."
            action={{ label: 'Retry', onPress: writeQueue.flush }}
            fullWidth
          />
        </View>
      )}
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
