import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { MessagePanel } from '@/components/MessagePanel';
import { getRace, isRaceScored } from '@/core/regatta/races';
import { rankDivision } from '@/core/scoring/rankSeries';
import { useRuntime } from '@/hooks/useRuntime';
import { useStandings } from '@/hooks/useStandings';
import type { BoatClass, Regatta, ScoreRef } from '@/types';
import type { EventNavigation } from '@/types/navigation';

import { AdjustSheet } from './adjust/AdjustSheet';
import { RaceTable } from './RaceTable';
import { type ResultsFilter, ResultsHeader } from './ResultsHeader';
import { SeriesTable } from './series/SeriesTable';
import { TieNotes } from './TieNotes';

interface ResultsTabProps {
  regatta: Regatta;
  boatClass: BoatClass;
  navigation: EventNavigation;
}

export function ResultsTab({ regatta, boatClass, navigation }: ResultsTabProps): ReactElement {
  const { device } = useRuntime().services;
  const eventId = regatta.event.id;
  const classId = boatClass.id;
  const [filter, setFilter] = useState<ResultsFilter>({ divisionId: null, raceNumber: null });
  const [adjustedScore, setAdjustedScore] = useState<ScoreRef | null>(null);
  const { divisionId, raceNumber } = filter;
  const standings = useStandings(regatta, classId);
  const rows = useMemo(
    () => (divisionId ? rankDivision(standings, divisionId) : standings.rows),
    [standings, divisionId],
  );

  const openCompetitor = useCallback(
    (competitorId: string) => navigation.navigate('Competitor', { eventId, classId, competitorId }),
    [navigation, eventId, classId],
  );
  const openAdjust = useCallback(
    (competitorId: string, number: number) => setAdjustedScore({ classId, number, competitorId }),
    [classId],
  );
  useFocusEffect(
    useCallback(() => {
      device.setRotationAllowed(true);
      return () => device.setRotationAllowed(false);
    }, [device]),
  );

  function renderUnscored(title: string, message: string): ReactElement {
    return (
      <MessagePanel icon="flag-checkered" title={title} message={message}>
        <ActionButton
          label="Go to Register"
          onPress={() => navigation.setParams({ tab: 'register', classId, raceNumber: raceNumber ?? undefined })}
        />
      </MessagePanel>
    );
  }

  function renderResults(): ReactElement {
    const race = raceNumber === null ? null : getRace(regatta.races, { classId, number: raceNumber });
    if (race?.isAbandoned)
      return renderUnscored(`Race ${race.number} is abandoned`, 'It is not scored unless you reinstate or resail it.');
    if (race && !isRaceScored(race))
      return renderUnscored(`Race ${race.number} is not started`, 'It is scored once a boat has finished.');
    if (standings.raceResults.length === 0)
      return renderUnscored('No results yet', 'The table appears as soon as a boat finishes.');
    if (rows.length === 0) {
      return (
        <MessagePanel
          icon="account-multiple-outline"
          title="No competitors here"
          message="Choose a competitor’s class and division in Setup."
        >
          <ActionButton label="Go to Setup" onPress={() => navigation.setParams({ tab: 'setup' })} />
        </MessagePanel>
      );
    }
    const handlers = { onOpenCompetitor: openCompetitor, onAdjust: openAdjust };
    if (race) return <RaceTable standings={standings} race={race} divisionId={divisionId} {...handlers} />;
    return (
      <>
        <SeriesTable rows={rows} raceResults={standings.raceResults} {...handlers} />
        <TieNotes rows={rows} />
      </>
    );
  }

  return (
    <>
      <ResultsHeader
        regatta={regatta}
        standings={standings}
        filter={filter}
        onChangeFilter={setFilter}
        onSelectClass={(newClassId) => navigation.setParams({ classId: newClassId, raceNumber: undefined })}
        onOpenHistory={() => navigation.navigate('AdjustmentHistory', { eventId })}
      />
      {renderResults()}
      {adjustedScore && (
        <AdjustSheet regatta={regatta} scoreRef={adjustedScore} onDismiss={() => setAdjustedScore(null)} />
      )}
    </>
  );
}
