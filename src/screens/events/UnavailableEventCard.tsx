import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/ButtonRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useRuntime } from '@/hooks/useRuntime';
import { openReadablePart } from '@/store/actions/eventActions';
import type { UnavailableEvent } from '@/store/appState';
import { formatCount } from '@/utils/text';

import { DeleteEventDialog } from './DeleteEventDialog';

interface UnavailableEventCardProps {
  event: UnavailableEvent;
  onRestore: () => void;
}

function describeCause({ cause, damagedRaceCount }: UnavailableEvent): string {
  if (cause === 'newerVersion') return 'A newer version of Fleetline saved this event. Update the app to open it.';
  if (cause === 'missing') return 'This event is missing from the phone’s storage, but it has a backup.';
  const subject = damagedRaceCount > 0 ? `${formatCount(damagedRaceCount, 'race')} of this event` : 'This event';
  return `${subject} could not be read. Nothing has been deleted, and your other events are not affected.`;
}

export function UnavailableEventCard({ event, onRestore }: UnavailableEventCardProps): ReactElement {
  const runtime = useRuntime();
  const [dialog, setDialog] = useState<'delete' | 'open' | null>(null);
  const { eventId, name, hasBackup, readablePart, damagedRaceCount } = event;
  return (
    <SurfaceCard>
      <AppText variant="title">{name ?? 'Unreadable event'}</AppText>
      <Notice tone="error" icon="alert-circle-outline" message={describeCause(event)} />
      <ButtonRow>
        {hasBackup && <ActionButton label="Restore a backup" icon="history" onPress={onRestore} />}
        {readablePart && <ActionButton label="Open the rest" emphasis="secondary" onPress={() => setDialog('open')} />}
        <ActionButton label="Delete" emphasis="text" destructive onPress={() => setDialog('delete')} />
      </ButtonRow>
      {dialog === 'open' && readablePart && (
        <ConfirmDialog
          title={`Open without ${formatCount(damagedRaceCount, 'race')}?`}
          message="The series is scored without what could not be read until you enter it again. Waiting uploads and emails are cancelled, and automatic uploads are turned off."
          confirmLabel="Open"
          onConfirm={() => openReadablePart(runtime, readablePart)}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <DeleteEventDialog
          eventId={eventId}
          name={name ?? 'this event'}
          contents="remaining records"
          onDismiss={() => setDialog(null)}
        />
      )}
    </SurfaceCard>
  );
}
