import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { BottomActionBar } from '@/components/BottomActionBar';
import { FilterChip } from '@/components/FilterChip';
import { layout } from '@/components/layoutStyles';
import { MessagePanel } from '@/components/MessagePanel';
import { VirtualList } from '@/components/VirtualList';
import { SCREEN_MARGIN } from '@/theme';
import type { Regatta } from '@/types';
import type { EventNavigation } from '@/types/navigation';

import { ClassCard } from './ClassCard';
import { CompetitorList } from './CompetitorList';
import type { SetupSheet } from './setupSheet';
import { SetupSheets } from './SetupSheets';

interface SetupTabProps {
  regatta: Regatta;
  navigation: EventNavigation;
}

export function SetupTab({ regatta, navigation }: SetupTabProps): ReactElement {
  const { event } = regatta;
  const [section, setSection] = useState<'classes' | 'competitors'>('classes');
  const [sheet, setSheet] = useState<SetupSheet | null>(null);

  const showsClasses = section === 'classes' || event.classes.length === 0;
  const addAction = {
    label: showsClasses ? 'Add class' : 'Add competitor',
    icon: 'plus' as const,
    onPress: () => setSheet({ kind: showsClasses ? 'classForm' : 'addCompetitor' }),
  };
  const openImport = (): void => navigation.navigate('Import', { eventId: event.id });

  function renderContent(): ReactElement {
    if ((showsClasses ? event.classes : event.competitors).length === 0) {
      return (
        <MessagePanel
          icon={showsClasses ? 'sail-boat' : 'account-multiple-outline'}
          title={showsClasses ? 'No classes yet' : 'No competitors yet'}
          message={
            showsClasses
              ? 'Each class is scored on its own. An imported entry list can create them for you.'
              : 'Add them one by one, or import the entry list.'
          }
        >
          <ActionButton {...addAction} label={showsClasses ? 'Add the first class' : 'Add the first competitor'} />
          <ActionButton label="Import an entry list" emphasis="text" onPress={openImport} />
        </MessagePanel>
      );
    }
    if (!showsClasses)
      return (
        <CompetitorList event={event} onSelect={(competitor) => setSheet({ kind: 'editCompetitor', competitor })} />
      );
    return (
      <VirtualList
        data={event.classes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ClassCard event={event} boatClass={item} onOpenSheet={setSheet} />}
      />
    );
  }

  return (
    <>
      <View role="radiogroup" style={[layout.row, styles.sections]}>
        <FilterChip
          kind="radio"
          label={`Classes ${event.classes.length}`}
          selected={section === 'classes'}
          onPress={() => setSection('classes')}
        />
        <FilterChip
          kind="radio"
          label={`Competitors ${event.competitors.length}`}
          selected={section === 'competitors'}
          onPress={() => setSection('competitors')}
        />
      </View>
      {renderContent()}
      <BottomActionBar
        left={{ label: 'Import', icon: 'file-import-outline', onPress: openImport }}
        main={addAction}
        right={{
          label: 'Settings',
          icon: 'cog-outline',
          onPress: () => navigation.navigate('Settings', { eventId: event.id }),
        }}
      />
      {sheet && <SetupSheets regatta={regatta} sheet={sheet} onChangeSheet={setSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
