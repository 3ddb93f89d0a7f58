import type { ReactElement } from 'react';

import { BoatRow, type BoatRowProps } from '@/components/BoatRow';
import { MessagePanel } from '@/components/MessagePanel';
import { RankBadge } from '@/components/RankBadge';
import { StatusTag } from '@/components/StatusTag';
import { VirtualList } from '@/components/VirtualList';
import type { Race, Regatta } from '@/types';

import { useRegisterRace } from '../useRegisterRace';
import { getFinisherRowProps } from './finisherRowProps';

interface AbandonedRecordsProps {
  regatta: Regatta;
  attempt: Race;
}

/** The finishes and codes of an abandoned attempt, read-only. */
export function AbandonedRecords({ regatta, attempt }: AbandonedRecordsProps): ReactElement {
  const { finishers, unfinishedEntries, codesByCompetitorId } = useRegisterRace(regatta, attempt);
  const rows: BoatRowProps[] = [
    ...finishers.map((finisher) =>
      getFinisherRowProps(finisher, codesByCompetitorId.get(finisher.finish.competitorId)),
    ),
    ...unfinishedEntries.flatMap(({ competitorId, sailId, name }) => {
      const code = codesByCompetitorId.get(competitorId);
      return code
        ? { sailId, name, leading: <RankBadge rank={null} />, trailing: <StatusTag tone="error" label={code} /> }
        : [];
    }),
  ];
  if (rows.length === 0)
    return (
      <MessagePanel
        icon="flag-off-outline"
        title="No records"
        message="Nobody had finished when the race was abandoned."
      />
    );
  return <VirtualList data={rows} renderItem={({ item }) => <BoatRow {...item} role="listitem" disabled />} />;
}
