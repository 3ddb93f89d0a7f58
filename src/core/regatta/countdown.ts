import type { Countdown, Race } from '@/types';

export type StartSequenceName = Countdown['sequenceName'];
export type SignalFlag = 'class' | 'preparatory';
export type SoundSignal = 'long' | 'short';

/** A signal of a start sequence, and the phase that lasts from it until the next signal. */
interface StartPhase {
  secondsToStart: number;
  /** The flag to show during the phase. Radio sailing uses sound alone. */
  flag: SignalFlag | null;
  title: string;
  /** What the officer does at the next signal. */
  nextAction: string;
}

interface StartSequence {
  label: string;
  description: string;
  phases: StartPhase[];
  /** The seconds before the start that have a short signal. */
  shortSignalSeconds: number[];
}

function createFlagPhases(warningSeconds: number): StartPhase[] {
  return [
    { secondsToStart: warningSeconds, flag: 'class', title: 'Class flag up', nextAction: 'Preparatory flag up' },
    {
      secondsToStart: warningSeconds - 60,
      flag: 'preparatory',
      title: 'Preparatory flag up',
      nextAction: 'Take it down',
    },
    { secondsToStart: 60, flag: 'class', title: 'Preparatory flag down', nextAction: 'Class flag down' },
  ];
}

export const START_SEQUENCES: Record<StartSequenceName, StartSequence> = {
  fiveMinute: {
    label: '5-4-1-0',
    description: 'The standard start of rule 26',
    phases: createFlagPhases(300),
    shortSignalSeconds: [],
  },
  threeMinute: {
    label: '3-2-1-0',
    description: 'A shorter start for club racing',
    phases: createFlagPhases(180),
    shortSignalSeconds: [],
  },
  twoMinute: {
    label: '2-1-0',
    description: 'Radio sailing, counted down in the last minute',
    phases: [
      { secondsToStart: 120, flag: null, title: 'Warning signal', nextAction: 'Preparatory signal' },
      { secondsToStart: 60, flag: null, title: 'Preparatory signal', nextAction: 'Starting signal' },
    ],
    shortSignalSeconds: [50, 40, 30, 20, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1],
  },
};

export interface CountdownStatus {
  secondsToStart: number;
  phase: StartPhase;
  /** The seconds before the start at which the current phase ends. */
  nextSignalSeconds: number;
  /** The signal nearest in time, which Sync sets the countdown to. */
  nearestSignalSeconds: number;
}

export function getCountdownStatus(countdown: Countdown, now: number): CountdownStatus {
  const { phases } = START_SEQUENCES[countdown.sequenceName];
  const secondsToStart = Math.max(0, Math.ceil((countdown.startAt - now) / 1000));
  const phase = phases.findLast((candidate) => candidate.secondsToStart >= secondsToStart) ?? phases[0];
  const nextSignalSeconds = phases[phases.indexOf(phase) + 1]?.secondsToStart ?? 0;
  const isNextSignalNearer = secondsToStart - nextSignalSeconds < phase.secondsToStart - secondsToStart;
  const nearestSignalSeconds = isNextSignalNearer ? nextSignalSeconds : phase.secondsToStart;
  return { secondsToStart, phase, nextSignalSeconds, nearestSignalSeconds };
}

/** Returns every sound signal of `countdown` with its timestamp, the starting signal included. */
export function getSoundSignals(countdown: Countdown): { signalAt: number; sound: SoundSignal }[] {
  const { phases, shortSignalSeconds } = START_SEQUENCES[countdown.sequenceName];
  const longSignalSeconds = [...phases.map((phase) => phase.secondsToStart), 0];
  return [...longSignalSeconds, ...shortSignalSeconds].map((seconds) => ({
    signalAt: countdown.startAt - seconds * 1000,
    sound: longSignalSeconds.includes(seconds) ? 'long' : 'short',
  }));
}

export function beginCountdown(race: Race, sequenceName: StartSequenceName, now: number): Race {
  const startAt = now + START_SEQUENCES[sequenceName].phases[0].secondsToStart * 1000;
  return { ...race, countdown: { sequenceName, startAt } };
}

export function syncCountdown(race: Race, now: number): Race {
  if (!race.countdown) return race;
  const { nearestSignalSeconds } = getCountdownStatus(race.countdown, now);
  return { ...race, countdown: { ...race.countdown, startAt: now + nearestSignalSeconds * 1000 } };
}

export function cancelCountdown(race: Race): Race {
  return race.countdown ? { ...race, countdown: null } : race;
}
