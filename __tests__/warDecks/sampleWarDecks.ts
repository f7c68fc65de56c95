import {createSampleDeck, HOG_CYCLE} from '../../dev/fakeServer/sampleDecks';
import {GIANT_WITCH} from '../../dev/fakeServer/warDecksRoutes';

/** The Log is in the first two decks; every other card is in one. */
export const DECKS_SHARING_THE_LOG = [
  HOG_CYCLE,
  createSampleDeck(
    'Goblin Barrel, Knight, Princess, Goblin Gang, Inferno Tower, Fire Spirit, Rocket, The Log',
  ),
  createSampleDeck(
    'Battle Ram, P.E.K.K.A, Royal Ghost, Bandit, Electro Wizard, Magic Archer, Poison, Arrows',
  ),
  GIANT_WITCH,
].map(deck => ({...deck, name: null}));
