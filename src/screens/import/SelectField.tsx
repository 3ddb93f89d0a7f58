import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { ChoicePicker } from '@/components/ChoicePicker';
import { layout } from '@/components/layoutStyles';
import type { RadioListProps } from '@/components/RadioList';
import { Touchable } from '@/components/Touchable';
import { CONTROL_RADIUS, createThemedStyles, TOUCH_TARGET } from '@/theme';

/** A picker that looks like an outlined text field. */
export function SelectField<Value>(pickerProps: RadioListProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ChoicePicker
      {...pickerProps}
      renderTrigger={({ label, accessibilityLabel, onPress }) => (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.field}>
          <AppText dense style={layout.fill}>
            {label}
          </AppText>
          <AppIcon name="menu-down" color="text" />
          <View style={styles.label}>
            <AppText variant="caption" color="secondaryText" dense>
              {pickerProps.label}
            </AppText>
          </View>
        </Touchable>
      )}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  label: { position: 'absolute', top: -10, left: 8, paddingHorizontal: 4, backgroundColor: palette.surface },
}));
