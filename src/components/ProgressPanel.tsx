import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme';

import { AppText } from './AppText';

interface ProgressPanelProps {
  message: string;
}

export function ProgressPanel({ message }: ProgressPanelProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.panel}>
      <ActivityIndicator size="large" color={palette.primary} aria-label={message} />
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16 },
});
