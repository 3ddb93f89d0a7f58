const NAMES = [
  'Femke de Wit',
  'Owen Pryce',
  'Søren Holm',
  'Maëlle Guérin',
  'Inés Roldán',
  'Elin Åkesson',
  'Ola Wróbel',
];
const NATIONS = ['NED', 'GBR', 'DEN', 'FRA', 'ESP', 'SWE', 'POL'];

interface ClassOptions {
  name?: string;
  boatCount?: number;
  raceCount?: number;
  divisionNames?: string[];
  leaderName?: string;
  hasRaceTables?: boolean;
}

function repeatMarkup(count: number, createMarkup: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createMarkup(index)).join('');
}

function createCompetitorCells(boatIndex: number, leaderName: string): string {
  const sailId = `${NATIONS[boatIndex % NATIONS.length]} ${2001 + boatIndex}`;
  const name = boatIndex === 0 ? leaderName : NAMES[boatIndex % NAMES.length];
  return `<td class="rank">${boatIndex + 1}</td><td class="sail-id">${sailId}</td><td class="name">${name}</td>`;
}

/** Each boat scores her rank in every race but the discarded one. */
function createScoreCells(rank: number, boatCount: number, raceCount: number): string {
  const isCoded = rank % 5 === 2;
  const discardedPoints = isCoded ? boatCount + 1 : rank + 3;
  const discardedCell = isCoded
    ? `<td class="discarded coded">(${discardedPoints}) <span class="code">OCS</span></td>`
    : `<td class="discarded">(${discardedPoints})</td>`;
  const net = rank * (raceCount - 1);
  const raceCells = repeatMarkup(raceCount, (index) =>
    index === rank % raceCount ? discardedCell : `<td>${rank}</td>`,
  );
  return `${raceCells}<td class="total">${net + discardedPoints}</td><td class="net">${net}</td>`;
}

function createClassSection(options: ClassOptions): string {
  const { name = 'ILCA 6', boatCount = 24, raceCount = 4, divisionNames = [], leaderName = NAMES[0] } = options;
  if (raceCount === 0)
    return `<section class="boat-class"><h2>${name}</h2><p class="notice">No races sailed yet.</p></section>`;

  const competitorHeaders = '<th class="rank">Rank</th><th class="sail-id">Sail ID</th><th class="name">Name</th>';
  const raceHeaders = repeatMarkup(raceCount, (index) => `<th class="race">R${index + 1}</th>`);
  const createRow = (index: number): string =>
    `<tr>${createCompetitorCells(index, leaderName)}${createScoreCells(index + 1, boatCount, raceCount)}</tr>`;
  const createStandings = (heading: string, rowCount: number): string => `
    <section class="standings"><h3>${heading}</h3><table class="series">
      <thead><tr>${competitorHeaders}${raceHeaders}<th class="total">Total</th><th class="net">Net</th></tr></thead>
      <tbody>${repeatMarkup(rowCount, createRow)}</tbody>
    </table><p class="tie-note">Ties are broken by rule A8.1, then by rule A8.2.</p></section>`;
  const raceTables = `
    <section class="running-race"><h3>Race ${raceCount + 1}: still racing</h3><table class="finishers">
      <thead><tr>${competitorHeaders}</tr></thead><tbody><tr>${createCompetitorCells(0, leaderName)}</tr></tbody>
    </table></section>
    <section class="race-times"><h3>Races</h3><table class="races">
      <thead><tr><th>Race</th><th>State</th><th>Start</th><th>First finish</th><th>Duration</th></tr></thead>
      <tbody><tr><td>1</td><td>Finished</td><td>11:00:00</td><td>11:42:18</td><td>42:18</td></tr></tbody>
    </table></section>`;
  return `<section class="boat-class"><h2>${name}</h2>
    <p class="summary">${raceCount} races sailed · 1 deduction · ${boatCount} entries</p>
    ${createStandings('Overall', boatCount)}
    ${divisionNames.map((divisionName) => createStandings(divisionName, boatCount / 2)).join('')}
    ${options.hasRaceTables ? raceTables : ''}</section>`;
}

/** Returns a document that follows the markup contract in server/openapi.yaml. */
export function createScoreboard(classes: ClassOptions[] = [{}], eventName = 'Spring Cup'): string {
  return `<!doctype html><html><head><title>${eventName}</title><style>td { color: red }</style></head><body>
    <header class="event"><h1>${eventName}</h1><p class="club">Westhaven Sailing Club</p>
      <p class="status">Provisional</p><p class="as-of">Results as of 9 Jan 2027, 13:34 (UTC+01:00)</p></header>
    ${classes.map(createClassSection).join('')}
    <section class="code-key"><h2>Scoring codes</h2>
      <p><span class="code">OCS</span> On the course side at the start</p></section></body></html>`;
}
