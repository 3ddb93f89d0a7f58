import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { CONTROL_RADIUS, createThemedStyles } from '@/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { layout } from './layoutStyles';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  destructive,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  // The description keeps its contrast, because it says why the row is disabled.
  const disabledStyle = touchableProps.disabled && layout.dimmed;
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.iconTile, destructive && styles.destructiveIconTile, disabledStyle]}>
          <AppIcon name={icon} color={destructive ? 'error' : 'primary'} />
        </View>
      )}
      <View style={layout.fill}>
        <AppText variant="bodyStrong" color={destructive ? 'error' : 'text'} style={disabledStyle}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing && <View style={disabledStyle}>{trailing}</View>}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...touchableProps}
      aria-label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  iconTile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.primaryContainer,
  },
  destructiveIconTile: { backgroundColor: palette.errorContainer },
}));
