import type { RaceScore } from '@/types';

/** RRS A9: replaces each score with basis 'average' by the mean of the competitor's other, unaveraged scores. */
export function applyAverageRedress(raceScores: RaceScore[]): RaceScore[] {
  return raceScores.map((score, index) => {
    if (score.basis !== 'average') return score;
    const candidates = score.adjustments[0].redressMethod === 'earlierRaces' ? raceScores.slice(0, index) : raceScores;
    const averaged = candidates.filter((candidate) => candidate.basis !== 'average');
    const sumTenths = averaged.reduce((sum, { pointsTenths }) => sum + pointsTenths, 0);
    const pointsTenths = averaged.length > 0 ? Math.round(sumTenths / averaged.length) : score.pointsTenths;
    return { ...score, pointsTenths, averagedRaceCount: averaged.length };
  });
}
