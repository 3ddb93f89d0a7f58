import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextVariant } from '@/theme';

import { AppText } from './AppText';

interface LabelledValueProps {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  variant?: TextVariant;
}

export function LabelledValue({ label, value, variant = 'scoreStrong' }: LabelledValueProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value ?? 'none'}`} style={styles.container}>
      <AppText variant="caption" color="secondaryText" dense>
        {label}
      </AppText>
      <AppText variant={variant} dense>
        {value ?? '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, alignItems: 'center' },
});
