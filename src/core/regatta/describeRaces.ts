import type { Race } from '@/types';
import { formatNumberRanges } from '@/utils/text';

import { isRaceRunning } from './races';

/** Returns the state of `race` in the officer's words. A race without a finish counts as not started. */
export function describeRaceState(race: Race): string {
  if (race.isAbandoned) return 'Abandoned';
  if (race.state === 'finished') return 'Finished';
  return isRaceRunning(race) ? 'Running' : 'Not started';
}

/** Returns, for example, "Races 5–8 not started", or null without races. */
export function describeRaces(races: readonly Race[], stateText: string): string | null {
  if (races.length === 0) return null;
  return `${races.length === 1 ? 'Race' : 'Races'} ${formatNumberRanges(races.map((race) => race.number))} ${stateText}`;
}
