export const decks = {
  card: {
    unknown: 'Unknown card',
    level: 'Level {{level}}',
    badges: {evolution: 'EVO', hero: 'HERO'},
    forms: {evolution: 'evolution', hero: 'hero'},
    marks: {excluded: 'excluded', conflict: 'conflict'},
  },
  picker: {
    search: 'Search cards',
    noMatch: 'No card matches',
    showAll: 'Show all cards',
    categories: {
      all: 'All',
      winCondition: 'Win conditions',
      troop: 'Troops',
      spell: 'Spells',
      building: 'Buildings',
      airDefense: 'Air defense',
      evolution: 'Evolutions',
      hero: 'Heroes',
      champion: 'Champions',
    },
  },
  copy: {
    linkCopied: 'Deck link copied',
    gameMissing:
      'Clash Royale isn’t on this phone. Open the link where you play.',
    openFailed: 'Clash Royale didn’t open. Paste the link into a browser.',
    rejected: 'The game won’t take this deck',
    violations: {
      incomplete: 'A deck needs exactly 8 cards.',
      duplicateCard: 'A deck can’t hold the same card twice.',
      tooManyChampions: 'A deck can hold at most 2 champions.',
    },
  },
} as const;
