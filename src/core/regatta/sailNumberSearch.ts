import { splitSailId } from './sailIds';

/** Returns the items whose sail number contains `digits`: exact matches, then trailing matches, then the rest. */
export function searchBySailNumber<Item>(
  items: readonly Item[],
  digits: string,
  getSailId: (item: Item) => string,
): Item[] {
  const exactMatches: Item[] = [];
  const trailingMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const item of items) {
    const sailId = getSailId(item);
    if (!sailId.replace(/\D/g, '').includes(digits)) continue;
    const sailNumber = splitSailId(sailId).digits;
    if (Number(sailNumber) === Number(digits)) exactMatches.push(item);
    else if (sailNumber.endsWith(digits)) trailingMatches.push(item);
    else otherMatches.push(item);
  }
  return [...exactMatches, ...trailingMatches, ...otherMatches];
}
