import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CONTROL_RADIUS, createThemedStyles, TOUCH_TARGET } from '@/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { layout } from './layoutStyles';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  /** A 'menu' chip opens a picker and shows a caret. */
  kind?: 'button' | 'menu' | 'radio' | 'checkbox';
  selected?: boolean;
  /** Marks a class whose race is in progress. */
  isRacing?: boolean;
  accessibilityLabel?: string;
}

export function FilterChip({
  label,
  onPress,
  kind = 'button',
  selected = false,
  isRacing,
  accessibilityLabel,
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'primary' : 'text';
  const isCheckable = kind === 'radio' || kind === 'checkbox';
  return (
    <Touchable
      role={isCheckable ? kind : 'button'}
      aria-checked={isCheckable ? selected : undefined}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, selected && styles.selectedChip, kind === 'menu' && styles.menuChip]}>
        {kind === 'checkbox' && <AppIcon name={selected ? 'check' : 'plus'} color={color} size={16} />}
        {isRacing && <AppIcon name="circle" color="success" size={10} />}
        <AppText variant="label" color={color} dense style={layout.shrink}>
          {label}
        </AppText>
        {kind === 'menu' && <AppIcon name="menu-down" color={color} size={20} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  touchTarget: {
    flexShrink: 1,
    maxWidth: 260,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  selectedChip: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
  menuChip: { paddingRight: 6 },
}));
