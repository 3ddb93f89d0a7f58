import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layoutStyles';
import { usePalette } from '@/theme';
import type { Settings } from '@/types';

import type { RegisterPartProps } from '../registerSheet';
import { AbandonedRecords } from './AbandonedRecords';
import { BoatGrid } from './BoatGrid';
import { BoatToolbar } from './BoatToolbar';
import { FinishedPanel } from './FinishedPanel';
import { LatestFinishNotice } from './LatestFinishNotice';
import { RacingList } from './RacingList';

interface BoatAreaProps extends RegisterPartProps {
  view: Settings['registerView'];
}

/** The boats still to finish, as a list or a grid, above the latest finishers. */
export function BoatArea({ view, ...partProps }: BoatAreaProps): ReactElement {
  const palette = usePalette();
  const { regatta, race, target, entries, finishers, unfinishedEntries } = partProps.register;
  const [isFinishedListOpen, setIsFinishedListOpen] = useState(race.state === 'finished');
  const toggleFinishedList = (): void => setIsFinishedListOpen(!isFinishedListOpen);

  function renderBoats(): ReactElement {
    if (race.isAbandoned) return <AbandonedRecords regatta={regatta} attempt={race} />;
    if (view === 'list' && unfinishedEntries.length === 0) return <FinishedPanel {...partProps} isExpanded />;
    if (isFinishedListOpen) return <FinishedPanel {...partProps} isExpanded onToggle={toggleFinishedList} />;
    if (view === 'grid') {
      const showAllAction = finishers.length > 0 ? { label: 'Show all', onPress: toggleFinishedList } : undefined;
      return (
        <>
          <BoatGrid entries={entries} target={target} onChangeSheet={partProps.onChangeSheet} />
          <View style={layout.screenMargins}>
            <LatestFinishNotice
              finisher={finishers.at(-1)}
              emptyText="Tap a sail number as she finishes"
              action={showAllAction}
            />
          </View>
        </>
      );
    }
    return (
      <>
        <RacingList {...partProps} />
        {finishers.length > 0 && <FinishedPanel {...partProps} isExpanded={false} onToggle={toggleFinishedList} />}
      </>
    );
  }

  return (
    <>
      <BoatToolbar {...partProps} view={view} onViewChanged={() => setIsFinishedListOpen(false)} />
      <View style={[layout.fill, view === 'list' && { backgroundColor: palette.surface }]}>{renderBoats()}</View>
    </>
  );
}
