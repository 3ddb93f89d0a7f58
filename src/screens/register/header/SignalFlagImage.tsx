import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import type { SignalFlag } from '@/core/regatta/countdown';
import { createThemedStyles } from '@/theme';

interface SignalFlagImageProps {
  /** Null stands for a sound signal. */
  flag: SignalFlag | null;
}

export function SignalFlagImage({ flag }: SignalFlagImageProps): ReactElement {
  const styles = useStyles();
  if (flag === null) return <AppIcon name="bullhorn-outline" color="primary" size={34} />;
  if (flag === 'class') {
    return (
      <View style={[styles.flag, styles.classFlag]}>
        <AppIcon name="sail-boat" color="signalBlue" />
      </View>
    );
  }
  return (
    <View style={[styles.flag, styles.preparatoryFlag]}>
      <View style={styles.preparatoryCentre} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  flag: { width: 44, height: 34, alignItems: 'center', justifyContent: 'center' },
  classFlag: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.signalWhite },
  preparatoryFlag: { backgroundColor: palette.signalBlue },
  preparatoryCentre: { width: 16, height: 12, backgroundColor: palette.signalWhite },
}));
