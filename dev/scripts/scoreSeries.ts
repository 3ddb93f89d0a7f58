// Scores each line of a JSON Lines file as one class, and prints one line of results for it.
import { readFileSync } from 'node:fs';

import { scoreSeries } from '@/core/scoring/scoreSeries';

import { buildRegatta, type ClassDescription, getClassId } from '../samples/buildRegatta';

interface SeriesInput extends Omit<ClassDescription, 'competitors'> {
  id: string;
  sailIds: string[];
}

function scoreLine(line: string): string {
  const { id, sailIds, ...options } = JSON.parse(line) as SeriesInput;
  const regatta = buildRegatta({ classes: [{ ...options, competitors: sailIds }] });
  const rows = scoreSeries(regatta, getClassId()).rows.map((row) => ({
    sailId: row.entry.sailId,
    rank: row.rank,
    raceScores: row.raceScores.map((score) => score.pointsTenths / 10),
    discarded: row.discarded,
    total: row.totalTenths / 10,
    net: row.netTenths / 10,
  }));
  return JSON.stringify({ id, rows });
}

const inputPath = process.argv[2];
if (!inputPath) {
  console.error('usage: npm run score:series -- FILE.jsonl');
  process.exit(2);
}
for (const line of readFileSync(inputPath, 'utf8').split('\n')) {
  if (line.trim() !== '') console.log(scoreLine(line));
}
