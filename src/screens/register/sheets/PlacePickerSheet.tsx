import type { ReactElement } from 'react';

import { BoatRow } from '@/components/BoatRow';
import { Notice } from '@/components/Notice';
import { RankBadge } from '@/components/RankBadge';
import { Sheet } from '@/components/Sheet';
import { StatusTag } from '@/components/StatusTag';
import { VirtualList } from '@/components/VirtualList';
import type { Finish } from '@/types';
import { formatOrdinal } from '@/utils/text';

import { getFinisherRowProps } from '../boats/finisherRowProps';
import type { RegisterRace } from '../useRegisterRace';

interface PlacePickerSheetProps {
  title: string;
  register: RegisterRace;
  /** Undefined when a boat is inserted, who can also take the place after the last. */
  movedFinish?: Finish;
  /** A code that overrides whichever place the boat is given. */
  code?: string;
  /** Receives the index that the boat is to have in the finishing order. */
  onSelect: (index: number) => void;
  onDismiss: () => void;
}

export function PlacePickerSheet({
  title,
  register,
  movedFinish,
  code,
  onSelect,
  onDismiss,
}: PlacePickerSheetProps): ReactElement {
  const { finishers, codesByCompetitorId } = register;

  function selectIndex(index: number): void {
    onSelect(index);
    onDismiss();
  }

  const lastPlaceRow = (
    <BoatRow
      sailId="Last"
      name="After every finisher"
      leading={<RankBadge rank={finishers.length + 1} />}
      onPress={() => selectIndex(finishers.length)}
    />
  );
  return (
    <Sheet title={title} subtitle="Tap the place that she takes." containsList onDismiss={onDismiss}>
      {code && (
        <Notice tone="warning" icon="alert-outline" message={`Her ${code} applies until you clear it.`} fullWidth />
      )}
      <VirtualList
        data={finishers}
        keyExtractor={({ finish }) => finish.id}
        ListFooterComponent={movedFinish ? null : lastPlaceRow}
        renderItem={({ item }) => {
          const rowProps = getFinisherRowProps(item, codesByCompetitorId.get(item.finish.competitorId));
          return item.finish.id === movedFinish?.id ? (
            <BoatRow {...rowProps} trailing={<StatusTag tone="info" label="Now" />} onPress={onDismiss} />
          ) : (
            <BoatRow
              {...rowProps}
              aria-label={`Take ${formatOrdinal(item.place)} from ${item.sailId}`}
              onPress={() => selectIndex(item.place - 1)}
            />
          );
        }}
      />
    </Sheet>
  );
}
