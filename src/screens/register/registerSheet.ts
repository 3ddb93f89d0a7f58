import type { Entry, Finish, Race } from '@/types';

import type { RegisterRace } from './useRegisterRace';

/** The sheet that is open over Register. */
export type RegisterSheet =
  | { kind: 'raceMenu' | 'startSequence' | 'startTime' | 'missedBoat' | 'closeRace' }
  | { kind: 'boat'; competitorId: string }
  | { kind: 'insert'; entry: Entry }
  | { kind: 'unidentified' | 'move' | 'assign' | 'enterAsNew'; finish: Finish }
  | { kind: 'attempt'; attempt: Race };

/** The props that most parts of Register take. */
export interface RegisterPartProps {
  register: RegisterRace;
  onChangeSheet: (sheet: RegisterSheet | null) => void;
}
