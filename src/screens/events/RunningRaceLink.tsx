import type { ReactElement } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { layout } from '@/components/layoutStyles';
import { RaceClock } from '@/components/RaceClock';
import { Touchable } from '@/components/Touchable';
import { CONTROL_RADIUS, createThemedStyles, TOUCH_TARGET } from '@/theme';
import type { Race } from '@/types';

interface RunningRaceLinkProps {
  className: string;
  race: Race;
  onPress: () => void;
}

export function RunningRaceLink({ className, race, onPress }: RunningRaceLinkProps): ReactElement {
  const styles = useStyles();
  const startAt = race.countdown?.startAt ?? race.startAt;
  const label = `${className} · Race ${race.number} ${race.countdown ? 'starting' : 'running'}`;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <AppIcon name="circle" color="success" size={10} />
      <AppText variant="bodyStrong" color="success" style={layout.fill}>
        {label}
      </AppText>
      {startAt !== null && <RaceClock startAt={startAt} variant="scoreStrong" color="success" />}
      <AppIcon name="chevron-right" color="success" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 4,
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.successContainer,
  },
}));
