import type { BoatClass, Competitor, Division } from '@/types';

/** The sheet or dialog that is open over Setup. A form without its subject adds a new one. */
export type SetupSheet =
  | { kind: 'classForm'; boatClass?: BoatClass }
  | { kind: 'classMenu' | 'deleteClass'; boatClass: BoatClass }
  | { kind: 'divisionForm'; classId: string; division?: Division }
  | { kind: 'divisionMenu' | 'deleteDivision'; division: Division }
  | { kind: 'addCompetitor'; classId?: string }
  | { kind: 'editCompetitor'; competitor: Competitor };
