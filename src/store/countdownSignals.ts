import { shallow } from 'zustand/vanilla/shallow';

import { getSoundSignals, type SoundSignal } from '@/core/regatta/countdown';
import { setStartTime } from '@/core/regatta/raceLifecycle';
import type { Unsubscribe } from '@/services/appServices';
import type { Countdown, Race } from '@/types';

import { changeRegatta } from './regattas';
import type { Runtime } from './runtime';

/** A timer that fires later than this, as after the phone was locked, would give a signal at the wrong time. */
const MAX_SIGNAL_DELAY_MS = 900;

function getCountdowns({ store }: Runtime): Countdown[] {
  return Object.values(store.getState().regattasByEventId).flatMap(({ races }) =>
    races.flatMap((race) => race.countdown ?? []),
  );
}

/** Sets the start time of each race whose countdown ends by `time`, to the countdown's own timestamp. */
function startDueRaces(runtime: Runtime, time: number): void {
  const startIfDue = (race: Race): Race =>
    race.countdown && race.countdown.startAt <= time ? setStartTime(race, race.countdown.startAt) : race;
  for (const eventId of Object.keys(runtime.store.getState().regattasByEventId)) {
    changeRegatta(runtime, eventId, (regatta) => {
      const races = regatta.races.map(startIfDue);
      return shallow(races, regatta.races) ? regatta : { ...regatta, races };
    });
  }
}

/** Gives the signals of every running countdown and starts its race at zero, whichever screen is open. */
export function startCountdownSignals(runtime: Runtime): Unsubscribe {
  const { device } = runtime.services;
  let countdowns: Countdown[] = [];
  let cleanups: Unsubscribe[] = [];
  let lastSignalAt = 0;

  function giveSignal(signalAt: number, sound: SoundSignal): void {
    if (signalAt === lastSignalAt || Date.now() - signalAt > MAX_SIGNAL_DELAY_MS) return;
    lastSignalAt = signalAt;
    device.playSound(sound);
    device.vibrate('signal');
  }

  function scheduleAt(time: number, callback: () => void): void {
    const timer = setTimeout(callback, Math.max(0, time - Date.now()));
    cleanups.push(() => clearTimeout(timer));
  }

  function cancelSchedule(): void {
    cleanups.forEach((cleanUp) => cleanUp());
    cleanups = [];
  }

  function rebuildSchedule(): void {
    cancelSchedule();
    countdowns = getCountdowns(runtime);
    if (countdowns.length > 0) cleanups.push(device.keepScreenAwake());
    for (const countdown of countdowns) {
      for (const { signalAt, sound } of getSoundSignals(countdown)) {
        scheduleAt(signalAt, () => {
          giveSignal(signalAt, sound);
          if (signalAt === countdown.startAt) startDueRaces(runtime, signalAt);
        });
      }
    }
  }

  rebuildSchedule();
  const unsubscribeFromForeground = device.subscribeToForeground(rebuildSchedule);
  const unsubscribeFromStore = runtime.store.subscribe((state, previousState) => {
    if (state.regattasByEventId === previousState.regattasByEventId) return;
    if (!shallow(getCountdowns(runtime), countdowns)) rebuildSchedule();
  });
  return () => {
    unsubscribeFromForeground();
    unsubscribeFromStore();
    cancelSchedule();
  };
}
