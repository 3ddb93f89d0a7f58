import { normalizeSailId, splitSailId } from './sailIds';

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

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns the items whose sail ID or name contains `query`, ignoring case and accents. */
export function searchBySailIdOrName<Item extends { sailId: string; name: string }>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const sailIdQuery = normalizeSailId(query);
  const nameQuery = foldText(query.trim());
  if (nameQuery === '') return items;
  return items.filter(
    ({ sailId, name }) => normalizeSailId(sailId).includes(sailIdQuery) || foldText(name).includes(nameQuery),
  );
}
