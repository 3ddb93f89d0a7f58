import { type ReactElement, useState } from 'react';

import { MenuSheet } from '@/components/MenuSheet';
import { isRaceScored } from '@/core/regatta/races';
import { useRuntime } from '@/hooks/useRuntime';
import { duplicateEvent, editEvent } from '@/store/actions/eventActions';
import { exportEvent } from '@/store/actions/eventFileActions';
import { reportFailure } from '@/store/toasts';
import type { Regatta } from '@/types';
import { formatCount } from '@/utils/text';

import { DeleteEventDialog } from './DeleteEventDialog';
import { EventNameSheet } from './EventNameSheet';

interface EventMenuProps {
  regatta: Regatta;
  onRestore: () => void;
  onDismiss: () => void;
}

export function EventMenu({ regatta, onRestore, onDismiss }: EventMenuProps): ReactElement {
  const runtime = useRuntime();
  const [step, setStep] = useState<'menu' | 'rename' | 'duplicate' | 'delete'>('menu');
  const { id: eventId, name } = regatta.event;

  function shareEventFile(purpose: 'copy' | 'handover'): void {
    reportFailure(runtime, exportEvent(runtime, eventId, purpose), 'The event file could not be shared. Try again.');
  }

  switch (step) {
    case 'rename':
      return (
        <EventNameSheet
          title="Rename event"
          initialText={name}
          onSubmit={(newName) => editEvent(runtime, eventId, { name: newName })}
          onDismiss={onDismiss}
        />
      );
    case 'duplicate':
      return (
        <EventNameSheet
          title="Duplicate event"
          submitLabel="Duplicate"
          initialText={name}
          hint="The new event has the same classes and competitors, and no races."
          onSubmit={(newName) => duplicateEvent(runtime, eventId, newName)}
          onDismiss={onDismiss}
        />
      );
    case 'delete': {
      const raceCount = regatta.races.filter(isRaceScored).length;
      const contents = `${formatCount(regatta.event.competitors.length, 'competitor')}, ${formatCount(raceCount, 'race')}`;
      return <DeleteEventDialog eventId={eventId} name={name} contents={contents} onDismiss={onDismiss} />;
    }
    case 'menu':
      return (
        <MenuSheet
          title={name}
          onDismiss={onDismiss}
          items={[
            { title: 'Rename', icon: 'pencil-outline', opensNextStep: true, onPress: () => setStep('rename') },
            {
              title: 'Duplicate',
              description: 'The same competitors, for a new series',
              icon: 'content-copy',
              opensNextStep: true,
              onPress: () => setStep('duplicate'),
            },
            {
              title: 'Export a copy',
              description: 'The whole event as one file',
              icon: 'export-variant',
              onPress: () => shareEventFile('copy'),
            },
            {
              title: 'Hand over',
              description: 'A file for another race officer. Whoever has it can update this event’s results page.',
              icon: 'account-arrow-right-outline',
              onPress: () => shareEventFile('handover'),
            },
            {
              title: 'Restore a backup',
              description: 'Saved after each closed race',
              icon: 'history',
              onPress: onRestore,
            },
            {
              title: 'Delete',
              icon: 'trash-can-outline',
              destructive: true,
              opensNextStep: true,
              onPress: () => setStep('delete'),
            },
          ]}
        />
      );
  }
}
