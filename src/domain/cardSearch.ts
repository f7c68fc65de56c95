/** What players call a card when that is neither part of its name nor its initials. */
const NICKNAMES_BY_NAME: Record<string, string[]> = {
  'Barbarian Barrel': ['barb barrel'],
  'Barbarian Hut': ['barb hut'],
  Barbarians: ['barbs'],
  'Electro Dragon': ['edrag'],
  'Electro Giant': ['egiant'],
  'Electro Spirit': ['espirit'],
  'Electro Wizard': ['ewiz'],
  'Elite Barbarians': ['ebarbs'],
  'Elixir Collector': ['pump'],
  'Elixir Golem': ['egolem'],
  Firecracker: ['fc'],
  Graveyard: ['gy'],
  'Magic Archer': ['marcher'],
  Musketeer: ['musky'],
  'Royal Hogs': ['piggies'],
  'Skeleton Army': ['skarmy'],
  Skeletons: ['skellies'],
  'Three Musketeers': ['3m', '3 musketeers'],
};

/** Lower case without punctuation or spaces, so that "pekka" equals "P.E.K.K.A". */
function toSearchKey(text: string): string {
  return text.toLowerCase().replace(/[\s.'’_\u200B-]/g, '');
}

/** A lower rank is a better match; null is no match. */
function getMatchRank(name: string, searchKey: string): number | null {
  const nameKey = toSearchKey(name);
  const words = name.split(' ').map(toSearchKey);
  const nicknames = (NICKNAMES_BY_NAME[name] ?? []).map(toSearchKey);
  const initials = words.map(word => word[0]).join('');
  const rank = [
    nameKey === searchKey,
    nameKey.startsWith(searchKey),
    words.some(word => word.startsWith(searchKey)),
    initials === searchKey ||
      nicknames.some(nickname => nickname.startsWith(searchKey)),
    nameKey.includes(searchKey),
  ].indexOf(true);
  return rank < 0 ? null : rank;
}

/** Returns the matching cards, best match first. Blank `text` matches all of them. */
export function searchCards<Item extends {name: string}>(
  cards: Item[],
  text: string,
): Item[] {
  const searchKey = toSearchKey(text);
  if (searchKey === '') {
    return cards;
  }
  return cards
    .flatMap(card => {
      const rank = getMatchRank(card.name, searchKey);
      return rank === null ? [] : [{card, rank}];
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({card}) => card);
}
