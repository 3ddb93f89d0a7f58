import type { BoatClass, Standings } from '@/types';
import { formatCount, formatList, joinWithDots } from '@/utils/text';

type ClassRules = Omit<BoatClass, 'id' | 'name' | 'maxRaces'>;

/** Returns, for example, "4 races sailed · 1 deduction · 24 entries". */
export function summarizeStandings({ raceResults, discardCount, entries }: Standings): string {
  return joinWithDots([
    `${formatCount(raceResults.length, 'race')} sailed`,
    formatCount(discardCount, 'deduction'),
    formatCount(entries.length, 'entry', 'entries'),
  ]);
}

function describeDeductions({ deductions, discardThresholds }: ClassRules): string {
  if (deductions === 0) return 'every race counts';
  if (!discardThresholds) {
    return deductions === 1
      ? 'the worst score is discarded from 2 races'
      : `up to ${deductions} worst scores are discarded as long as one score counts`;
  }
  const steps = discardThresholds.map((threshold, index) =>
    index === 0 ? `1 score is discarded from ${threshold} races` : `${index + 1} from ${threshold}`,
  );
  return formatList(steps);
}

const NON_FINISHER_CLAUSES: Record<ClassRules['nonFinisherPointsRule'], string> = {
  seriesEntries: 'a boat that does not finish scores the entries + 1',
  startingArea: 'a boat that came to the starting area and did not finish scores the boats that came + 1 (rule A5.3)',
};

const TIE_BREAK_CLAUSES: Record<ClassRules['tieBreakRule'], string> = {
  appendixA: 'ties are broken by rule A8',
  appendixB: 'ties are broken on discarded scores first (rule B8)',
};

function formatSentence(clauses: readonly string[]): string {
  const text = clauses.join('; ');
  return `${text[0].toUpperCase()}${text.slice(1)}.`;
}

/** Describes how a class is scored, in one sentence. */
export function describeRules(rules: ClassRules): string {
  return formatSentence([
    describeDeductions(rules),
    NON_FINISHER_CLAUSES[rules.nonFinisherPointsRule],
    TIE_BREAK_CLAUSES[rules.tieBreakRule],
  ]);
}

/** Describes the rules that differ from the defaults, or returns null when none does. */
export function describeNonDefaultRules(rules: ClassRules): string | null {
  const clauses: string[] = [];
  if (rules.discardThresholds && rules.deductions > 0) clauses.push(describeDeductions(rules));
  if (rules.nonFinisherPointsRule === 'startingArea') clauses.push(NON_FINISHER_CLAUSES.startingArea);
  if (rules.tieBreakRule === 'appendixB') clauses.push(TIE_BREAK_CLAUSES.appendixB);
  return clauses.length > 0 ? formatSentence(clauses) : null;
}
