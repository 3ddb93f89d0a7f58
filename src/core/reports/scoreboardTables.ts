import { format } from 'date-fns/format';

import type { Entry, Race, RaceResult, RaceScore, ScoreRow } from '@/types';
import { splitEvenly } from '@/utils/collections';

import { escapeHtml, renderElement, renderTable, renderText } from './html';
import { describeRaceState } from '../regatta/describeRaces';
import { formatRaceTimes } from '../regatta/raceTimes';
import { formatPoints, formatRacePoints } from '../scoring/points';
import type { RaceTableRow } from '../scoring/raceTable';
import { listTieNotes } from '../scoring/rankSeries';

/** A series table that exceeds either limit is split into several, each with its own header. */
export interface TableLimits {
  maxRaceCount: number;
  maxRowCount: number;
}

function renderEntryHeaders(rankTitle: string): string[] {
  return [
    renderText('th', 'rank', rankTitle),
    renderText('th', 'sail-id', 'Sail ID'),
    renderText('th', 'name', 'Name'),
  ];
}

function renderEntryCells(rankText: string, { sailId, name, hasMoved }: Entry): string {
  const noteHtml = hasMoved ? ` ${renderText('span', 'note', 'moved')}` : '';
  return (
    renderText('td', 'rank', rankText) +
    renderText('td', 'sail-id', sailId) +
    renderElement('td', 'name', escapeHtml(name), noteHtml)
  );
}

function renderScoreCell({ pointsTenths, codes }: RaceScore, isDiscarded: boolean): string {
  const pointsText = formatRacePoints(pointsTenths, isDiscarded);
  if (codes.length === 0) return isDiscarded ? `<td class="discarded">${pointsText}</td>` : `<td>${pointsText}</td>`;
  return renderElement(
    'td',
    isDiscarded ? 'discarded coded' : 'coded',
    `${pointsText} `,
    renderText('span', 'code', codes.join(' ')),
  );
}

function renderSeriesTable(
  rows: readonly ScoreRow[],
  raceResults: readonly RaceResult[],
  raceIndexes: readonly number[],
): string {
  const headers = [
    ...renderEntryHeaders('Rank'),
    ...raceIndexes.map((index) => renderText('th', 'race', `R${raceResults[index].race.number}`)),
    renderText('th', 'total', 'Total'),
    renderText('th', 'net', 'Net'),
  ];
  const rowsHtml = rows.map(
    (row) =>
      renderEntryCells(String(row.rank), row.entry) +
      raceIndexes.map((index) => renderScoreCell(row.raceScores[index], row.discarded[index])).join('') +
      renderText('td', 'total', formatPoints(row.totalTenths)) +
      renderText('td', 'net', formatPoints(row.netTenths)),
  );
  return renderTable('series', headers, rowsHtml);
}

export function renderStandings(
  title: string,
  rows: readonly ScoreRow[],
  raceResults: readonly RaceResult[],
  limits: TableLimits,
): string {
  const tables = splitEvenly([...raceResults.keys()], limits.maxRaceCount).flatMap((raceIndexes) =>
    splitEvenly(rows, limits.maxRowCount).map((tableRows) => renderSeriesTable(tableRows, raceResults, raceIndexes)),
  );
  const notes = listTieNotes(rows).map(({ summary, detail }) => renderText('p', 'tie-note', `${summary}: ${detail}`));
  return renderElement('section', 'standings', renderText('h3', '', title), ...tables, ...notes);
}

/** Lists only the boats that have crossed the line. */
export function renderRunningRace(race: Race, table: readonly RaceTableRow[]): string {
  const rowsHtml = table
    .filter(({ score }) => score.position)
    .map(({ entry, score, place }) => renderEntryCells(place ? String(place) : score.codes.join(' '), entry));
  const heading = renderText('h3', '', `Race ${race.number}: still racing`);
  return renderElement(
    'section',
    'running-race',
    heading,
    renderTable('finishers', renderEntryHeaders('Place'), rowsHtml),
  );
}

export function renderRaceTimes(races: readonly Race[]): string {
  const headers = ['Race', 'State', 'Start', 'First finish', 'Duration'].map((title) => renderText('th', '', title));
  const rowsHtml = races.map((race) => {
    const { start, firstFinish, duration } = formatRaceTimes(race);
    const datedStart = race.startAt === null ? null : `${format(race.startAt, 'd MMM')}, ${start}`;
    const cells = [`R${race.number}`, describeRaceState(race), datedStart, firstFinish, duration];
    return cells.map((text) => renderText('td', '', text ?? '–')).join('');
  });
  return renderElement('section', 'race-times', renderText('h3', '', 'Races'), renderTable('races', headers, rowsHtml));
}
