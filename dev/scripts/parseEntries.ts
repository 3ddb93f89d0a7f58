// Prints the competitors that an entry list would add to an empty event with the automatic column mapping.
import { readFileSync } from 'node:fs';

import type { ImportProblem } from '@/core/import/entryTable';
import { buildImportPreview } from '@/core/import/importPreview';
import { readEntryFile } from '@/core/import/readEntries';

import { buildRegatta } from '../samples/buildRegatta';

function exitWithProblem(problem: ImportProblem): never {
  console.error(problem.message);
  process.exit(1);
}

const [inputPath, encoding] = process.argv.slice(2);
if (!inputPath) {
  console.error('usage: npm run parse:entries -- FILE [ENCODING]');
  process.exit(2);
}
const result = readEntryFile(readFileSync(inputPath), encoding);
if ('problem' in result) exitWithProblem(result.problem);

const preview = buildImportPreview(result.table, result.table.mapping, buildRegatta({ classes: [] }).event, null);
if (preview.problem) exitWithProblem(preview.problem);

const competitors = preview.rows
  .filter((row) => row.flag === null)
  .map(({ sailId, name, className, divisionName }) => ({ sailId, name, className, divisionName }));
console.log(JSON.stringify({ competitors, flaggedRowCount: preview.flaggedCount }));
