export interface SailIdParts {
  prefix: string;
  /** Empty when the sail ID has no digit. */
  digits: string;
  suffix: string;
}

/** Returns the form in which sail IDs are compared: without case and whitespace. */
export function normalizeSailId(sailId: string): string {
  return sailId.replace(/\s+/g, '').toUpperCase();
}

/** Splits a sail ID around its number: its longest run of digits, or the last of equally long ones. */
export function splitSailId(sailId: string): SailIdParts {
  const digitRuns = sailId.match(/\d+/g);
  if (!digitRuns) return { prefix: sailId, digits: '', suffix: '' };
  const digits = digitRuns.reduce((longest, run) => (run.length >= longest.length ? run : longest));
  const startIndex = sailId.lastIndexOf(digits);
  return { prefix: sailId.slice(0, startIndex), digits, suffix: sailId.slice(startIndex + digits.length) };
}

/** Sorts by sail number, then by text. Sail IDs without a number come last. */
export function sortBySailId<Item>(items: readonly Item[], getSailId: (item: Item) => string): Item[] {
  return items
    .map((item) => {
      const sailId = getSailId(item);
      const { digits } = splitSailId(sailId);
      return { item, sailId, sailNumber: digits ? Number(digits) : Number.MAX_VALUE };
    })
    .sort((first, second) => first.sailNumber - second.sailNumber || (first.sailId < second.sailId ? -1 : 1))
    .map(({ item }) => item);
}
