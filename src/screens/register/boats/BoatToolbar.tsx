import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { GroupHeading } from '@/components/GroupHeading';
import { IconAction } from '@/components/IconAction';
import { Touchable } from '@/components/Touchable';
import { useDenseLayoutMetrics } from '@/components/useDenseLayoutMetrics';
import { canStartRace } from '@/core/regatta/raceLifecycle';
import { isRaceInProgress } from '@/core/regatta/races';
import { recordFinish } from '@/store/actions/finishActions';
import { updateSettings } from '@/store/actions/settingsActions';
import { createThemedStyles, SCREEN_MARGIN, TOUCH_TARGET } from '@/theme';
import type { Race, Settings } from '@/types';

import type { RegisterPartProps } from '../registerSheet';
import { UnlistedBoatButton } from './UnlistedBoatButton';

interface BoatToolbarProps extends RegisterPartProps {
  view: Settings['registerView'];
  onViewChanged: () => void;
}

const VIEWS = [
  { name: 'list', icon: 'format-list-bulleted' },
  { name: 'grid', icon: 'view-grid-outline' },
] as const;

const MIN_WIDTH_FOR_ONE_LINE = 370;

function getHeadingParts(race: Race, unfinishedCount: number): (string | number)[] {
  if (race.isAbandoned) return ['Records'];
  if (canStartRace(race) || race.countdown) return ['Entered', unfinishedCount];
  return [isRaceInProgress(race) ? 'Racing' : 'No finish', unfinishedCount];
}

export function BoatToolbar({ register, view, onViewChanged, onChangeSheet }: BoatToolbarProps): ReactElement {
  const styles = useStyles();
  const { race, target, unfinishedEntries } = register;
  const { contentWidth, textScale } = useDenseLayoutMetrics();
  const otherView = view === 'list' ? 'grid' : 'list';

  function toggleView(): void {
    updateSettings(target.runtime, { registerView: otherView });
    onViewChanged();
  }

  return (
    <View style={styles.toolbar}>
      <GroupHeading dense numberOfLines={2} style={styles.heading}>
        {getHeadingParts(race, unfinishedEntries.length).join(
          contentWidth / textScale >= MIN_WIDTH_FOR_ONE_LINE ? ' · ' : '\n',
        )}
      </GroupHeading>
      {!race.isAbandoned && (
        <>
          <UnlistedBoatButton onPress={() => recordFinish(target, { competitorId: null })} />
          <Touchable aria-label={`Switch to ${otherView} view`} onPress={toggleView} style={styles.toggle}>
            {VIEWS.map(({ name, icon }) => (
              <View key={name} style={[styles.toggleIcon, name === view && styles.currentToggleIcon]}>
                <AppIcon name={icon} color={name === view ? 'primary' : 'secondaryText'} size={20} />
              </View>
            ))}
          </Touchable>
        </>
      )}
      <IconAction icon="dots-vertical" label="Race options" onPress={() => onChangeSheet({ kind: 'raceMenu' })} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toolbar: { height: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', paddingLeft: SCREEN_MARGIN },
  heading: { flex: 1, minWidth: 64 },
  toggle: { height: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', marginLeft: 6, marginRight: -6 },
  toggleIcon: { padding: 6, borderRadius: 8 },
  currentToggleIcon: { backgroundColor: palette.primaryContainer },
}));
