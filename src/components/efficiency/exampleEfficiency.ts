import type {ClanEfficiency, MemberEfficiency} from '~/api/schema';

const WEEK_COUNT = 10;
const POSSIBLE_DECKS = 16;
const EXAMPLE_TIME = '2027-01-04T09:30:00Z';

/** Name, medals per deck, trend, and the index of a missed week. */
const EXAMPLE_ROWS: [string, number, number, number?][] = [
  ['Quill', 203, 14],
  ['River Fox', 188, 3],
  ['Bramble', 171, -18, 7],
  ['Tako', 154, 22, 2],
  ['Juniper', 131, -6, 5],
];

const items = EXAMPLE_ROWS.map(
  ([name, medalsPerDeck, trend, missedWeek]): MemberEfficiency => {
    const playedWeekCount = WEEK_COUNT - (missedWeek === undefined ? 0 : 1);
    return {
      tag: name,
      name,
      role: 'member',
      decksUsed: playedWeekCount * POSSIBLE_DECKS,
      medalsPerDeck,
      attendance: playedWeekCount / WEEK_COUNT,
      trend,
      isLowData: false,
      weeks: Array.from({length: WEEK_COUNT}, (_, index) => {
        const value = medalsPerDeck + (trend * (index - WEEK_COUNT / 2)) / 3;
        return index === missedWeek
          ? {decksUsed: 0, medals: 0, medalsPerDeck: null}
          : {
              decksUsed: POSSIBLE_DECKS,
              medals: value * POSSIBLE_DECKS,
              medalsPerDeck: value,
            };
      }),
    };
  },
);

/** The labelled example of the locked preview. */
export const EXAMPLE_EFFICIENCY: ClanEfficiency = {
  clanTag: '',
  clanName: '',
  weeks: Array.from({length: WEEK_COUNT}, () => ({
    endedAt: EXAMPLE_TIME,
    possibleDecks: POSSIBLE_DECKS,
  })),
  medalsPerDeck: 170,
  attendance: 0.94,
  items,
  fetchedAt: EXAMPLE_TIME,
  isStale: false,
};
