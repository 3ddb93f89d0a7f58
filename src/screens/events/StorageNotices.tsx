import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useAppState } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { discardUnreadableRecords } from '@/store/actions/settingsActions';
import type { AppState } from '@/store/appState';
import { removePublication } from '@/store/publishing/publicationRecords';
import { retryPublication } from '@/store/publishing/queuePublications';
import type { Publication } from '@/types';

import { UnavailableEventCard } from './UnavailableEventCard';

interface StorageNoticesProps {
  onRestore: (eventId: string) => void;
}

function selectTakeDownsOfDeletedEvents({ publications, regattasByEventId }: AppState): Publication[] {
  return publications.filter(
    ({ kind, status, eventId }) => kind === 'takeDown' && status !== 'sent' && !(eventId in regattasByEventId),
  );
}

/** Reports stored data that no event card accounts for. */
export function StorageNotices({ onRestore }: StorageNoticesProps): ReactElement {
  const runtime = useRuntime();
  const unavailableEvents = useAppState((state) => state.unavailableEvents);
  const hasUnreadableRecords = useAppState((state) => state.unreadableKeys.length > 0);
  const takeDowns = useAppState(selectTakeDownsOfDeletedEvents);
  return (
    <>
      {unavailableEvents.map((event) => (
        <UnavailableEventCard key={event.eventId} event={event} onRestore={() => onRestore(event.eventId)} />
      ))}
      {hasUnreadableRecords && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title="Some settings could not be read"
          message="Your results are not affected. Check Settings and Share."
          action={{ label: 'Dismiss', onPress: () => discardUnreadableRecords(runtime) }}
        />
      )}
      {takeDowns.map(({ id, eventName, status, failure }) => (
        <Notice
          key={id}
          icon="web-off"
          title={`${eventName} is still on the results site`}
          {...(status === 'failed'
            ? {
                tone: 'error',
                message: `Failed: ${failure?.message}.`,
                action: { label: 'Retry', onPress: () => retryPublication(runtime, id) },
              }
            : {
                tone: 'warning',
                message: 'It is taken down as soon as the site can be reached.',
                action: { label: 'Cancel', onPress: () => removePublication(runtime, id) },
              })}
        />
      ))}
    </>
  );
}
