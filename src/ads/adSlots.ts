const ROWS_PER_AD = 8;

export type ListEntry<Item> =
  {kind: 'row'; item: Item; rank: number} | {kind: 'ad'; slotIndex: number};

/** Numbers the rows from 1 and, if `hasAds`, puts an ad after every eighth. */
export function buildListEntries<Item>(
  items: Item[],
  hasAds: boolean,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  items.forEach((item, index) => {
    const rank = index + 1;
    entries.push({kind: 'row', item, rank});
    if (hasAds && rank % ROWS_PER_AD === 0) {
      entries.push({kind: 'ad', slotIndex: rank / ROWS_PER_AD - 1});
    }
  });
  return entries;
}
