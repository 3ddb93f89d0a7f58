import { formatISO } from 'date-fns/formatISO';

import type { Regatta } from '@/types';
import { formatDuration } from '@/utils/time';

import { describeRaceState } from '../regatta/describeRaces';
import { getPlannedRaces } from '../regatta/races';
import { getRaceTimes } from '../regatta/raceTimes';
import { formatPoints } from '../scoring/points';
import { getRaceTable } from '../scoring/raceTable';
import { scoreClosedRaces } from '../scoring/scoreSeries';

type Cell = string | number | null;

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

const SPECIAL_CHARACTER_PATTERN = /[",;\r\n=+\-@]/;

function formatCell(cell: Cell): string {
  if (typeof cell !== 'string' || !SPECIAL_CHARACTER_PATTERN.test(cell)) return String(cell ?? '');
  // An apostrophe keeps text from being read as a formula, also after a semicolon, where many locales split cells.
  const text = cell.replace(/(^|;)(?=[\s"]*[=+\-@])/g, "$1'");
  return /[",;\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

function formatCsv(rows: readonly Cell[][]): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(formatCell).join(',')}\r\n`).join('');
}

/** Spreadsheets read "40:41" as hours and minutes, so the hours are always written. */
function formatDurationCell(durationSec: number): string {
  return durationSec < 3600 ? `0:${formatDuration(durationSec).padStart(5, '0')}` : formatDuration(durationSec);
}

/** Lists every planned race with its state and times. */
export function renderStatusFile({ event, races }: Regatta): string {
  const rows = event.classes.flatMap((boatClass) =>
    getPlannedRaces(races, boatClass).map((race) => {
      const { startAt, firstFinishAt, durationSec } = getRaceTimes(race);
      const times = [startAt, firstFinishAt].map((time) => (time === null ? null : formatISO(time)));
      const duration = durationSec === null ? null : formatDurationCell(durationSec);
      return [boatClass.name, race.number, describeRaceState(race), ...times, duration, durationSec];
    }),
  );
  return formatCsv([['Class', 'Race', 'State', 'Start', 'FirstFinish', 'Duration', 'DurationSec'], ...rows]);
}

/** Lists each competitor's score in each closed race, with the column names that Sailwave imports. */
export function renderResultsFile(regatta: Regatta): string {
  const divisionNamesById = new Map<string | null, string>(regatta.event.divisions.map(({ id, name }) => [id, name]));
  const rows = regatta.event.classes.flatMap((boatClass) => {
    const standings = scoreClosedRaces(regatta, boatClass.id);
    return standings.raceResults.flatMap(({ race }, raceIndex) =>
      getRaceTable(standings.rows, raceIndex).map(({ entry, score, place }) => [
        race.number,
        boatClass.name,
        divisionNamesById.get(entry.divisionId) ?? null,
        entry.sailId,
        entry.name,
        place,
        score.codes.join(' '),
        formatPoints(score.pointsTenths),
      ]),
    );
  });
  return formatCsv([['RaceNo', 'Fleet', 'Division', 'SailNo', 'HelmName', 'Place', 'Code', 'Points'], ...rows]);
}
