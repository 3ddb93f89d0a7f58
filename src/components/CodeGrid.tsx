import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CONTROL_RADIUS, createThemedStyles, TOUCH_TARGET } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CodeButton {
  label: string;
  meaning: string;
  isSelected: boolean;
  onPress: () => void;
}

interface CodeGridProps {
  buttons: readonly CodeButton[];
}

/** Scoring codes as buttons, four to a row. */
export function CodeGrid({ buttons }: CodeGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {buttons.map(({ label, meaning, isSelected, onPress }) => (
        <View key={label} style={styles.cell}>
          <Touchable
            accessibilityHint={meaning}
            accessibilityState={{ selected: isSelected }}
            onPress={onPress}
            style={[styles.button, isSelected && styles.selectedButton]}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'primary' : 'text'} dense>
              {label}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: '25%', padding: 4 },
  button: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: palette.divider,
  },
  selectedButton: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
}));
