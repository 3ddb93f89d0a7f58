import type { Adjustment, ScoringCode } from '@/types';

import { formatPointsWithUnit } from './points';

interface ScoringCodeDefinition {
  /**
   * nonFinisher: the DNF score, and the boats behind move up (RRS A5.2, A6.1).
   * enteredPoints: points given by the officer; other boats are unchanged (RRS A6.2).
   * penalty: her place plus a percentage of the DNF score (RRS 30.2, 44.3(c)).
   */
  kind: 'nonFinisher' | 'enteredPoints' | 'penalty';
  meaning: string;
}

/** The abbreviations of RRS A10, and MAN for manual points. */
export const SCORING_CODES: Record<ScoringCode, ScoringCodeDefinition> = {
  DNF: { kind: 'nonFinisher', meaning: 'Did not finish' },
  DNS: { kind: 'nonFinisher', meaning: 'Did not start' },
  OCS: { kind: 'nonFinisher', meaning: 'Over the line at the start' },
  DSQ: { kind: 'nonFinisher', meaning: 'Disqualified' },
  RET: { kind: 'nonFinisher', meaning: 'Retired' },
  RDG: { kind: 'enteredPoints', meaning: 'Redress given' },
  MAN: { kind: 'enteredPoints', meaning: 'Points set by the committee' },
  DNC: { kind: 'nonFinisher', meaning: 'Did not come to the starting area' },
  UFD: { kind: 'nonFinisher', meaning: 'Disqualified under the U flag' },
  BFD: { kind: 'nonFinisher', meaning: 'Disqualified under the black flag' },
  NSC: { kind: 'nonFinisher', meaning: 'Did not sail the course' },
  SCP: { kind: 'penalty', meaning: 'Scoring penalty' },
  ZFP: { kind: 'penalty', meaning: 'Penalty under the Z flag' },
  DPI: { kind: 'enteredPoints', meaning: 'Discretionary penalty' },
};

/** The abbreviation of a DSQ that cannot be discarded (RRS 90.3(b)). */
export const NON_EXCLUDABLE_CODE = 'DNE';
export const DEFAULT_PENALTY_PERCENT = 20;

export function getDisplayCode({ code, nonExcludable }: Pick<Adjustment, 'code' | 'nonExcludable'>): string {
  return code === 'DSQ' && nonExcludable ? NON_EXCLUDABLE_CODE : code;
}

/** Returns the meaning of an abbreviation returned by getDisplayCode. */
export function getCodeMeaning(displayCode: string): string {
  if (displayCode === NON_EXCLUDABLE_CODE) return 'Disqualified, cannot be discarded';
  return SCORING_CODES[displayCode as ScoringCode].meaning;
}

/** Returns an adjustment's code with its options, such as "SCP 2 × 20%" or "RDG, 4.5 points". */
export function describeAdjustment(adjustment: Adjustment): string {
  const { code, pointsTenths, redressMethod, penaltyCount = 1, penaltyPercent = DEFAULT_PENALTY_PERCENT } = adjustment;
  if (redressMethod) return `${code}, average of ${redressMethod === 'allRaces' ? 'all' : 'earlier'} races`;
  if (pointsTenths !== undefined) return `${code}, ${formatPointsWithUnit(pointsTenths)}`;
  if (SCORING_CODES[code].kind === 'penalty')
    return `${code} ${penaltyCount > 1 ? `${penaltyCount} × ` : ''}${penaltyPercent}%`;
  return getDisplayCode(adjustment);
}
