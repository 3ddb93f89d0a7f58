import { getCodeLabels } from '@/core/regatta/adjustments';
import { type ListedFinisher, listFinishers } from '@/core/regatta/finisherList';
import { findRecordedPlace } from '@/core/regatta/finishOrder';
import { isRaceClosed } from '@/core/regatta/races';
import { searchBySailNumber } from '@/core/regatta/search';
import type { BoatClass, Entry, Race } from '@/types';

/** A class, with the race that the keypad records its finishes in. */
export interface KeypadClass {
  boatClass: BoatClass;
  entries: Entry[];
  race: Race;
}

export interface KeypadMatch {
  keypadClass: KeypadClass;
  entry: Entry;
  /** Undefined while she has not finished. */
  place: number | undefined;
  code: string | undefined;
}

export function findKeypadMatches(keypadClasses: readonly KeypadClass[], digits: string): KeypadMatch[] {
  if (digits === '') return [];
  const boats = keypadClasses.flatMap((keypadClass) => {
    const { race, entries } = keypadClass;
    const codes = getCodeLabels(race);
    return entries
      .filter((entry) => !entry.hasMoved)
      .map((entry) => ({
        keypadClass,
        entry,
        place: findRecordedPlace(race, entry.competitorId),
        code: codes.get(entry.competitorId),
      }));
  });
  const racingBoatsFirst = [...boats.filter(({ place }) => !place), ...boats.filter(({ place }) => place)];
  return searchBySailNumber(racingBoatsFirst, digits, ({ entry }) => entry.sailId);
}

/** Returns the boat that crossed the line last, over all of `keypadClasses`. */
export function findLatestFinisher(
  keypadClasses: readonly KeypadClass[],
): (KeypadClass & { finisher: ListedFinisher }) | undefined {
  return keypadClasses
    .flatMap((item) =>
      listFinishers(item.race, item.entries)
        .slice(-1)
        .map((finisher) => ({ ...item, finisher })),
    )
    .sort((first, second) => (first.finisher.finish.sequenceNumber ?? 0) - (second.finisher.finish.sequenceNumber ?? 0))
    .at(-1);
}

/** Prefers a race that is not closed, because only there does a finish get its position in the crossing order. */
export function chooseRaceForUnlistedBoat(keypadClasses: readonly KeypadClass[], selectedRace: Race): Race | undefined {
  const races = keypadClasses.map(({ race }) => race);
  const unclosedRaces = races.filter((race) => !isRaceClosed(race));
  return unclosedRaces.includes(selectedRace) ? selectedRace : (unclosedRaces.at(0) ?? races.at(0));
}
