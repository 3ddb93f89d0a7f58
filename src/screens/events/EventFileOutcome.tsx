import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { MenuSheet } from '@/components/MenuSheet';
import { SurfaceCard } from '@/components/SurfaceCard';
import type { EventFileResult } from '@/core/eventFile/eventFile';
import { getLastChangeTime, summarizeRegatta } from '@/core/regatta/events';
import { useRuntime } from '@/hooks/useRuntime';
import { keepBothEvents, replaceEvent } from '@/store/actions/eventFileActions';
import { findRegatta } from '@/store/regattas';
import type { Regatta } from '@/types';
import { formatDateTime } from '@/utils/time';

interface EventFileOutcomeProps {
  result: EventFileResult;
  onOpenAnother: () => void;
  onDismiss: () => void;
}

function renderVersion(location: string, regatta: Regatta | undefined): ReactElement {
  if (!regatta) return <ListRow title={`${location}: cannot be opened`} />;
  return (
    <ListRow
      title={`${location}: changed ${formatDateTime(getLastChangeTime(regatta))}`}
      description={summarizeRegatta(regatta)}
    />
  );
}

/** Explains why an event file was not opened, or asks what to do with an event that is already here. */
export function EventFileOutcome({ result, onOpenAnother, onDismiss }: EventFileOutcomeProps): ReactElement {
  const runtime = useRuntime();
  if ('problem' in result) {
    return (
      <ConfirmDialog
        title="The file was not opened"
        message={result.problem}
        confirmLabel="Choose a file"
        onConfirm={onOpenAnother}
        onDismiss={onDismiss}
      />
    );
  }
  const { regatta } = result;
  return (
    <MenuSheet
      title="This event is already here"
      subtitle={regatta.event.name}
      onDismiss={onDismiss}
      items={[
        {
          title: 'Replace',
          description:
            'Use the file, here and on a results page that is kept up to date. This phone’s version becomes a backup.',
          icon: 'file-replace-outline',
          onPress: () => replaceEvent(runtime, regatta),
        },
        {
          title: 'Keep both',
          description: 'Add the file as a separate event',
          icon: 'content-copy',
          onPress: () => keepBothEvents(runtime, regatta),
        },
      ]}
    >
      <SurfaceCard containsRows>
        {renderVersion('On this phone', findRegatta(runtime, regatta.event.id))}
        {renderVersion('In the file', regatta)}
      </SurfaceCard>
    </MenuSheet>
  );
}
