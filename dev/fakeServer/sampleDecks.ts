import type {MetaDeck} from '~/api/schema';
import {bundledCatalog} from '~/assets/bundledCatalog';
import type {Deck} from '~/domain/deck';
import {DEFAULT_TOWER_TROOP_ID} from '~/domain/deckLink';
import {type CardForm, createDeckCard} from '~/domain/deckSlots';

/** `names` is a comma-separated list, such as "Knight, The Log". */
export function getSampleCardIds(names: string): number[] {
  return names.split(', ').map(name => {
    const card = bundledCatalog.cards.find(each => each.name === name);
    if (!card) {
      throw new Error(`The bundled catalogue has no card named "${name}".`);
    }
    return card.id;
  });
}

/** `forms` applies to the first slots; the other cards are base cards. */
export function createSampleDeck(names: string, forms: CardForm[] = []): Deck {
  return {
    cards: getSampleCardIds(names).map((cardId, slotIndex) =>
      createDeckCard(cardId, forms[slotIndex] ?? 'base'),
    ),
    towerTroopId: DEFAULT_TOWER_TROOP_ID,
  };
}

export const HOG_CYCLE = createSampleDeck(
  'Musketeer, Ice Golem, Skeletons, Hog Rider, Cannon, Ice Spirit, Fireball, The Log',
  ['evolution', 'hero', 'evolution'],
);

export const LOG_BAIT = createSampleDeck(
  'Goblin Barrel, Knight, Princess, Goblin Gang, Inferno Tower, Ice Spirit, Rocket, The Log',
  ['evolution', 'hero'],
);

type SampleDeck = Pick<
  MetaDeck,
  'name' | 'archetype' | 'family' | 'deck' | 'wins' | 'losses'
>;

/** Most played first. */
export const SAMPLE_DECKS: SampleDeck[] = [
  {
    name: 'Hog 2.6',
    archetype: 'Hog Cycle',
    family: 'cycle',
    deck: HOG_CYCLE,
    wins: 16_440,
    losses: 13_560,
  },
  {
    name: 'Log Bait',
    archetype: 'Log Bait',
    family: 'bait',
    deck: LOG_BAIT,
    wins: 9_702,
    losses: 8_298,
  },
  {
    name: 'Royal Giant Fisherman',
    archetype: 'Royal Giant',
    family: 'control',
    deck: {
      ...createSampleDeck(
        'Royal Giant, Fisherman, Royal Ghost, Hunter, Electro Spirit, Skeletons, Lightning, The Log',
        ['evolution', 'base', 'evolution'],
      ),
      towerTroopId: 159000001,
    },
    wins: 6_732,
    losses: 5_268,
  },
  {
    name: 'Golem Night Witch',
    archetype: 'Golem',
    family: 'beatdown',
    deck: createSampleDeck(
      'Baby Dragon, Golem, Lumberjack, Night Witch, Mega Minion, Tornado, Lightning, Barbarian Barrel',
    ),
    wins: 3_792,
    losses: 4_208,
  },
  {
    name: 'X-Bow 3.0',
    archetype: 'X-Bow',
    family: 'siege',
    deck: createSampleDeck(
      'Tesla, Knight, Archers, X-Bow, Skeletons, Electro Spirit, Fireball, The Log',
    ),
    wins: 1_004,
    losses: 996,
  },
];
