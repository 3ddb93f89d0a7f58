import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { SurfaceCard } from '@/components/SurfaceCard';
import { SwitchRow } from '@/components/SwitchRow';
import { isRaceOpen } from '@/core/regatta/races';
import { useAppState } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { setKeepUpToDate, setResultsFinal } from '@/store/publishing/automaticUploads';
import { selectMayBePublished, selectSharing } from '@/store/publishing/publicationRecords';
import { queueTakeDown } from '@/store/publishing/queuePublications';
import type { Regatta } from '@/types';
import { getById } from '@/utils/collections';

interface SharingOptionsProps {
  regatta: Regatta;
}

export function SharingOptions({ regatta: { event, races } }: SharingOptionsProps): ReactElement {
  const runtime = useRuntime();
  const { isFinal, keepUpToDate } = useAppState((state) => selectSharing(state, event.id));
  const mayBePublished = useAppState((state) => selectMayBePublished(state, event.id));
  const [isConfirming, setIsConfirming] = useState(false);
  const openRace = races.find(isRaceOpen);
  const statusText = `The scoreboard says ${isFinal ? 'Final' : 'Provisional'}`;

  return (
    <SurfaceCard containsRows>
      <SwitchRow
        title="Results are final"
        description={
          openRace
            ? `Provisional while ${getById(event.classes, openRace.classId).name} race ${openRace.number} is open`
            : statusText
        }
        disabled={openRace !== undefined}
        value={isFinal && !openRace}
        onChange={(value) => setResultsFinal(runtime, event.id, value)}
      />
      {mayBePublished && (
        <>
          <SwitchRow
            title="Keep the site up to date"
            description="Uploads after each closed race or correction"
            value={keepUpToDate}
            onChange={(value) => setKeepUpToDate(runtime, event.id, value)}
          />
          <ListRow title="Take the results down" destructive onPress={() => setIsConfirming(true)} />
        </>
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Take the results down?"
          message="The page and the TV display stop showing them. Waiting uploads are cancelled, and automatic ones stop until you upload again."
          confirmLabel="Take down"
          destructive
          onConfirm={() => queueTakeDown(runtime, event.id)}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </SurfaceCard>
  );
}
