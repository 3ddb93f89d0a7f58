import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';

import { type ColorName, createThemedStyles, usePalette } from '@/theme';

import type { Action } from './ActionButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { layout } from './layoutStyles';
import { Touchable } from './Touchable';

type BarAction = Action & { icon: IconName };

interface BottomActionBarProps {
  left: BarAction;
  /** The next step on this screen. */
  main: BarAction;
  right: BarAction;
  /** The colour of the content above, which shows behind the wave. */
  backgroundColor?: ColorName;
}

const WAVE_HEIGHT = 28;

export function BottomActionBar({
  left,
  main,
  right,
  backgroundColor = 'background',
}: BottomActionBarProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  const renderAction = ({ label, icon, onPress, disabled }: BarAction, isMain = false): ReactElement => (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.action, disabled && layout.dimmed]}
    >
      <View style={isMain && styles.mainButton}>
        <AppIcon name={icon} color={isMain ? 'onAccent' : 'onBrand'} size={isMain ? 30 : 24} />
      </View>
      <AppText variant="captionStrong" color="onBrand" dense>
        {label}
      </AppText>
    </Touchable>
  );

  return (
    <View style={{ backgroundColor: palette[backgroundColor] }}>
      <View style={styles.backdrop}>
        <Svg width="100%" height={WAVE_HEIGHT} viewBox="0 0 390 28" preserveAspectRatio="none" aria-hidden>
          <Path d="M0 21Q80 4 170 16T390 7v21H0z" fill={palette.wave} />
          <Path d="M0 15Q90 33 195 20T390 24v4H0z" fill={palette.brand} />
        </Svg>
        <View style={styles.backdropFill} />
      </View>
      <View style={[styles.actions, { paddingBottom: Math.max(insets.bottom, 10) }]}>
        {renderAction(left)}
        {renderAction(main, true)}
        {renderAction(right)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  backdropFill: { flex: 1, marginTop: -1, backgroundColor: palette.brand },
  actions: { flexDirection: 'row', alignItems: 'flex-end', paddingTop: 2 },
  action: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  mainButton: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    borderWidth: 4,
    borderColor: palette.surface,
    backgroundColor: palette.accent,
  },
}));
