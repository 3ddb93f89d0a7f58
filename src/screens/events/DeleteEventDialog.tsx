import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { SwitchRow } from '@/components/SwitchRow';
import { isRaceScored } from '@/core/regatta/races';
import { useAppState } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { deleteEvent } from '@/store/actions/eventActions';
import { selectMayBePublished } from '@/store/publishing/publicationRecords';
import type { Regatta } from '@/types';
import { formatCount } from '@/utils/text';

interface DeleteEventDialogProps {
  regatta: Regatta;
  onDismiss: () => void;
}

export function DeleteEventDialog({ regatta: { event, races }, onDismiss }: DeleteEventDialogProps): ReactElement {
  const runtime = useRuntime();
  const mayBePublished = useAppState((state) => selectMayBePublished(state, event.id));
  const [takeDownResults, setTakeDownResults] = useState(false);
  const contents = `${formatCount(event.competitors.length, 'competitor')}, ${formatCount(races.filter(isRaceScored).length, 'race')}`;
  return (
    <ConfirmDialog
      title={`Delete ${event.name}?`}
      message={`Its ${contents} and backups are deleted from this phone. This cannot be undone.`}
      confirmLabel="Delete"
      destructive
      onConfirm={() => deleteEvent(runtime, event.id, { takeDownResults })}
      onDismiss={onDismiss}
    >
      {mayBePublished && (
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
