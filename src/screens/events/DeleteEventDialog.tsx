import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppState } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { deleteEvent } from '@/store/actions/eventActions';
import type { AppState } from '@/store/appState';
import { selectMayBePublished, selectSiteRequest } from '@/store/publishing/publicationRecords';

interface DeleteEventDialogProps {
  eventId: string;
  name: string;
  /** What is lost besides the backups. */
  contents: string;
  onDismiss: () => void;
}

/** An unreadable event has a token for the take-down only in its last upload. */
function selectCanTakeDown(state: AppState, eventId: string): boolean {
  const hasToken = eventId in state.regattasByEventId || selectSiteRequest(state, eventId) !== undefined;
  return hasToken && selectMayBePublished(state, eventId);
}

export function DeleteEventDialog({ eventId, name, contents, onDismiss }: DeleteEventDialogProps): ReactElement {
  const runtime = useRuntime();
  const canTakeDown = useAppState((state) => selectCanTakeDown(state, eventId));
  const [takeDownResults, setTakeDownResults] = useState(false);
  return (
    <ConfirmDialog
      title={`Delete ${name}?`}
      message={`Its ${contents} and backups are deleted from this phone. This cannot be undone.`}
      confirmLabel="Delete"
      destructive
      onConfirm={() => deleteEvent(runtime, eventId, { takeDownResults })}
      onDismiss={onDismiss}
    >
      {canTakeDown && (
        <SwitchRow
          title="Also take the results down"
          description="Otherwise the results page stays on the site for good."
          value={takeDownResults}
          onChange={setTakeDownResults}
        />
      )}
    </ConfirmDialog>
  );
}
