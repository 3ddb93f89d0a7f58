import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/Notice';
import { useAppState } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { dismissToast } from '@/store/toasts';

const DURATIONS_MS = { info: 3_000, error: 8_000 };

/** Shows the current toast over the header, where it covers no finish control. */
export function ToastHost(): ReactElement | null {
  const runtime = useRuntime();
  const toast = useAppState((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dismissToast(runtime), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [runtime, toast]);

  if (!toast) return null;
  const { tone, message, action } = toast;

  function runAction(): void {
    dismissToast(runtime);
    action?.onPress();
  }

  return (
    <Portal>
      <View style={[styles.toast, { top: insets.top + 2 }, !action && styles.passThrough]}>
        <Notice
          tone={tone}
          icon={tone === 'error' ? 'alert-circle-outline' : 'check-circle-outline'}
          title={message}
          action={action && { label: action.label, onPress: runAction }}
        />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', alignSelf: 'center', width: '96%', maxWidth: 560 },
  passThrough: { pointerEvents: 'none' },
});
