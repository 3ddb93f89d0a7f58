import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, TOUCH_TARGET } from '@/theme';

import { AppIcon, type IconName } from './AppIcon';
import { Touchable } from './Touchable';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function IconAction({ icon, label, onPress, color }: IconActionProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <AppIcon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
