export type { BoatClass, Competitor, Division, Entry, RegattaEvent } from './event';
export type { Adjustment, AdjustmentInput, Countdown, Finish, Race, RaceRef, ScoringCode } from './race';
export type { ChangeContext, Regatta } from './regatta';
export type { FinishPosition, RaceResult, RaceScore, ScoreRow, SeriesScore, Standings, TieNote } from './scores';
export type { Settings } from './settings';
