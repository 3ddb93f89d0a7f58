export type { BoatClass, Competitor, Division, Entry, RegattaEvent } from './event';
export type { EmailPublication, EventSharing, Publication, Publisher, UploadPublication } from './publication';
export type { Adjustment, AdjustmentInput, Countdown, Finish, Race, RaceRef, ScoreRef, ScoringCode } from './race';
export type { ChangeContext, Regatta } from './regatta';
export type { FinishPosition, RaceResult, RaceScore, ScoreRow, SeriesScore, Standings, TieNote } from './scores';
export type { Settings } from './settings';
