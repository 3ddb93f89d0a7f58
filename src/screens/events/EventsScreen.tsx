import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { BottomActionBar } from '@/components/BottomActionBar';
import { GroupHeading } from '@/components/GroupHeading';
import { layout } from '@/components/layoutStyles';
import { MessagePanel } from '@/components/MessagePanel';
import { ScreenFrame } from '@/components/ScreenFrame';
import { VirtualList } from '@/components/VirtualList';
import type { EventFileResult } from '@/core/eventFile/eventFile';
import { getLastChangeTime } from '@/core/regatta/events';
import { useAppState, useAppStateWhileFocused } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { createEvent } from '@/store/actions/eventActions';
import { openEventFile } from '@/store/actions/eventFileActions';
import type { ScreenProps } from '@/types/navigation';

import { EventCard } from './EventCard';
import { EventFileOutcome } from './EventFileOutcome';
import { EventMenu } from './EventMenu';
import { EventNameSheet } from './EventNameSheet';
import { StorageNotices } from './StorageNotices';

export function EventsScreen({ navigation }: ScreenProps<'Events'>): ReactElement {
  const runtime = useRuntime();
  const regattasByEventId = useAppStateWhileFocused((state) => state.regattasByEventId);
  const hasUnavailableEvents = useAppState((state) => state.unavailableEvents.length > 0);
  const [isCreating, setIsCreating] = useState(false);
  const [menuEventId, setMenuEventId] = useState<string | null>(null);
  const [fileResult, setFileResult] = useState<EventFileResult | null>(null);

  const regattas = Object.values(regattasByEventId).sort(
    (first, second) => getLastChangeTime(second) - getLastChangeTime(first),
  );
  const menuRegatta = regattas.find(({ event }) => event.id === menuEventId);
  const openFile = (): Promise<void> => openEventFile(runtime).then(setFileResult);
  const header = (
    <View style={layout.screenContent}>
      <StorageNotices onRestore={(eventId) => navigation.navigate('Backups', { eventId })} />
      {regattas.length > 0 && <GroupHeading>Events</GroupHeading>}
    </View>
  );

  return (
    <ScreenFrame title="Fleetline" extendsToBottomEdge>
      {regattas.length === 0 && !hasUnavailableEvents ? (
        <>
          {header}{' '}
          <MessagePanel
            title="No events yet"
            message="Set up a regatta, record its finishes and share the results. No signal needed afloat."
          >
            <ActionButton label="Create event" icon="plus" onPress={() => setIsCreating(true)} />
          </MessagePanel>
        </>
      ) : (
        <VirtualList
          data={regattas}
          keyExtractor={({ event }) => event.id}
          ListHeaderComponent={header}
          renderItem={({ item }) => (
            <EventCard
              regatta={item}
              onOpen={(params) => navigation.navigate('Event', params)}
              onOpenMenu={() => setMenuEventId(item.event.id)}
            />
          )}
        />
      )}
      <BottomActionBar
        left={{ label: 'Open file', icon: 'folder-open-outline', onPress: openFile }}
        main={{ label: 'New event', icon: 'plus', onPress: () => setIsCreating(true) }}
        right={{ label: 'Settings', icon: 'cog-outline', onPress: () => navigation.navigate('Settings', {}) }}
      />
      {isCreating && (
        <EventNameSheet
          title="New event"
          submitLabel="Create"
          onSubmit={(name) => createEvent(runtime, name)}
          onDismiss={() => setIsCreating(false)}
        />
      )}
      {menuRegatta && (
        <EventMenu
          regatta={menuRegatta}
          onRestore={() => navigation.navigate('Backups', { eventId: menuRegatta.event.id })}
          onDismiss={() => setMenuEventId(null)}
        />
      )}
      {fileResult && (
        <EventFileOutcome result={fileResult} onOpenAnother={openFile} onDismiss={() => setFileResult(null)} />
      )}
    </ScreenFrame>
  );
}
