import { format } from 'date-fns/format';

import type { Regatta, Standings } from '@/types';

import { escapeHtml, renderElement, renderText } from './html';
import { SCOREBOARD_STYLES } from './scoreboardStyles';
import { renderRaceTimes, renderRunningRace, renderStandings, type TableLimits } from './scoreboardTables';
import { getClassDivisions } from '../regatta/classes';
import { getClassRaces, isRaceOpen, isRaceRunning } from '../regatta/races';
import { describeNonDefaultRules, summarizeStandings } from '../scoring/describeRules';
import { getRaceTable } from '../scoring/raceTable';
import { rankDivision } from '../scoring/rankSeries';
import { scoreClosedRaces, scoreSeries } from '../scoring/scoreSeries';
import { getCodeMeaning } from '../scoring/scoringCodes';

export interface ScoreboardOptions {
  clubName: string;
  /** The officer's choice. It is ignored while a race is open. */
  isFinal: boolean;
  now: number;
  medium: 'screen' | 'paper';
}

const TABLE_LIMITS: Record<ScoreboardOptions['medium'], TableLimits> = {
  screen: { maxRaceCount: Infinity, maxRowCount: Infinity },
  // WebKit does not repeat a table's header on later pages, so each printed table fits on one portrait page.
  paper: { maxRaceCount: 12, maxRowCount: 24 },
};

interface ClassResults {
  closed: Standings;
  /** The open races that have a finish. Only their finishers are shown. */
  running: Standings;
}

function scoreClass(regatta: Regatta, classId: string): ClassResults {
  const runningRaces = regatta.races.filter(isRaceRunning);
  return {
    closed: scoreClosedRaces(regatta, classId),
    running: scoreSeries({ ...regatta, races: runningRaces }, classId),
  };
}

function renderClassStandings({ event }: Regatta, standings: Standings, limits: TableLimits): string[] {
  if (standings.raceResults.length === 0) return [renderText('p', 'notice', 'No races sailed yet.')];
  const divisionTables = getClassDivisions(event, standings.boatClass.id)
    .map((division) => ({ title: division.name, rows: rankDivision(standings, division.id) }))
    .filter(({ rows }) => rows.length > 0);
  return [{ title: 'Overall', rows: standings.rows }, ...divisionTables].map(({ title, rows }) =>
    renderStandings(title, rows, standings.raceResults, limits),
  );
}

function renderClass(regatta: Regatta, { closed, running }: ClassResults, limits: TableLimits): string {
  const rules = describeNonDefaultRules(closed.boatClass);
  const races = getClassRaces(regatta.races, closed.boatClass.id);
  return renderElement(
    'section',
    'boat-class',
    renderText('h2', '', closed.boatClass.name),
    renderText('p', 'summary', summarizeStandings(closed)),
    rules ? renderText('p', 'rules', rules) : '',
    ...renderClassStandings(regatta, closed, limits),
    ...running.raceResults.map(({ race }, index) => renderRunningRace(race, getRaceTable(running.rows, index))),
    races.length > 0 ? renderRaceTimes(races) : '',
  );
}

function renderCodeKey(classResults: readonly ClassResults[]): string {
  const codedScores = classResults.flatMap(({ closed, running }) => [
    ...closed.raceResults.flatMap(({ scores }) => scores.filter((score) => score.codes.length > 0)),
    ...running.raceResults.flatMap(({ scores }) =>
      scores.filter((score) => score.position && score.basis === 'nonFinisher'),
    ),
  ]);
  const codes = [...new Set(codedScores.flatMap((score) => score.codes))].sort();
  if (codes.length === 0) return '';
  const lines = codes.map((code) =>
    renderElement('p', '', renderText('span', 'code', code), ` ${escapeHtml(getCodeMeaning(code))}`),
  );
  return renderElement('section', 'code-key', renderText('h2', '', 'Scoring codes'), ...lines);
}

/** Renders the scoreboard for upload, email, preview and print. Its markup follows the contract in server/openapi.yaml. */
export function renderScoreboardHtml(regatta: Regatta, { clubName, isFinal, now, medium }: ScoreboardOptions): string {
  const classResults = regatta.event.classes.map(({ id }) => scoreClass(regatta, id));
  const header = renderElement(
    'header',
    'event',
    renderText('h1', '', regatta.event.name),
    clubName ? renderText('p', 'club', clubName) : '',
    renderText('p', 'status', isFinal && !regatta.races.some(isRaceOpen) ? 'Final' : 'Provisional'),
    renderText('p', 'as-of', `Results as of ${format(now, "d MMM yyyy, HH:mm ('UTC'xxx)")}`),
  );
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    renderText('title', '', `${regatta.event.name} results`),
    `<style>${SCOREBOARD_STYLES}</style></head><body>`,
    header,
    ...classResults.map((results) => renderClass(regatta, results, TABLE_LIMITS[medium])),
    renderCodeKey(classResults),
    '</body></html>',
  ].join('');
}
