import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/ButtonRow';
import { GroupHeading } from '@/components/GroupHeading';
import { layout } from '@/components/layoutStyles';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useCurrentTime } from '@/components/useCurrentTime';
import { useIsShortScreen } from '@/components/useIsShortScreen';
import { getCountdownStatus } from '@/core/regatta/countdown';
import { postponeStart, syncCountdown } from '@/store/actions/raceActions';
import type { RaceTarget } from '@/store/actions/raceTarget';
import type { Countdown } from '@/types';
import { formatDuration } from '@/utils/time';

import { SignalFlagImage } from './SignalFlagImage';

interface CountdownCardProps {
  countdown: Countdown;
  target: RaceTarget;
}

export function CountdownCard({ countdown, target }: CountdownCardProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const now = useCurrentTime(countdown.startAt);
  const { secondsToStart, phase, nextSignalSeconds, nearestSignalSeconds } = getCountdownStatus(countdown, now);
  return (
    <SurfaceCard style={styles.card}>
      {!isShortScreen && <GroupHeading>Start in</GroupHeading>}
      <AppText variant={isShortScreen ? 'clock' : 'countdown'} role="timer" dense>
        {formatDuration(secondsToStart)}
      </AppText>
      <View style={styles.signal}>
        <SignalFlagImage flag={phase.flag} />
        <View style={layout.shrink}>
          <AppText variant="bodyStrong" dense>
            {phase.title}
          </AppText>
          <AppText variant="caption" color="secondaryText" dense numberOfLines={2} style={styles.nextSignal}>
            {`${phase.nextAction} at ${formatDuration(nextSignalSeconds)}, in ${formatDuration(secondsToStart - nextSignalSeconds)}`}
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <ActionButton label="Postpone" emphasis="secondary" onPress={() => postponeStart(target)} />
        <ActionButton
          label={`Sync to ${formatDuration(nearestSignalSeconds)}`}
          emphasis="secondary"
          onPress={() => syncCountdown(target)}
        />
      </ButtonRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 0, paddingVertical: 12, paddingHorizontal: 12 },
  signal: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 12 },
  nextSignal: { fontVariant: ['tabular-nums'] },
});
