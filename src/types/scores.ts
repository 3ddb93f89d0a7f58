import type { BoatClass, Entry } from './event';
import type { Adjustment, Race } from './race';

/** One entry's score in one race, with the values that it was computed from. Points are integer tenths. */
export interface RaceScore {
  pointsTenths: number;
  /** The abbreviations shown beside the points, such as ['DNE'] or ['ZFP', 'SCP']. */
  codes: readonly string[];
  basis: 'place' | 'noRecord' | 'notEntered' | 'nonFinisher' | 'enteredPoints' | 'average' | 'penalty';
  /** Where she crossed the line, or null without a finish. */
  position: FinishPosition | null;
  /** The adjustments that count: none, one, or an SCP and a ZFP. The latest is last. */
  adjustments: readonly Adjustment[];
  /** For basis 'penalty': the points added, before the cap at the DNF score. */
  penaltyTenths?: number;
  /** For basis 'average': how many scores were averaged. With none she scores as DNF. */
  averagedRaceCount?: number;
}

export interface FinishPosition {
  recordedPlace: number;
  /** Her place once the boats ahead that lost theirs are left out (RRS A6.1). */
  scoredPlace: number;
  /** The number of boats that share scoredPlace, 1 without a dead heat. */
  tiedBoatCount: number;
}

export interface RaceResult {
  race: Race;
  /** The entries that the DNF score counts: all of them, or under RRS A5.3 those that are not DNC. */
  countedEntryCount: number;
  /** In the order of the entries that were scored. */
  scores: RaceScore[];
}

export interface TieNote {
  /** Names the net score and the deciding rule. */
  summary: string;
  /** Names the two boats and the scores that decided the tie. */
  detail: string;
}

export interface SeriesScore {
  entry: Entry;
  /** One for each scored race, in race order. */
  raceScores: RaceScore[];
  discarded: boolean[];
  totalTenths: number;
  netTenths: number;
}

export interface ScoreRow extends SeriesScore {
  rank: number;
  tieNote: TieNote | null;
}

export interface Standings {
  boatClass: BoatClass;
  entries: Entry[];
  /** The scored races, in race order. */
  raceResults: RaceResult[];
  discardCount: number;
  /** In rank order. */
  rows: ScoreRow[];
}
