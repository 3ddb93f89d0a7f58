import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { AppIcon } from './AppIcon';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. Its Material 3 track is drawn here, since Paper's Switch has the Material 2 shape. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={value ? styles.checkedThumb : styles.thumb}>
        {value && <AppIcon name="check" color="primary" size={16} />}
      </View>
    </View>
  );
  return <ListRow {...rowProps} role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} />;
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    padding: 2,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: palette.outline,
  },
  checkedTrack: { alignItems: 'flex-end', borderColor: palette.primary, backgroundColor: palette.primary },
  thumb: { width: 18, height: 18, marginLeft: 3, borderRadius: 9, backgroundColor: palette.outline },
  checkedThumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: palette.onPrimary,
  },
}));
