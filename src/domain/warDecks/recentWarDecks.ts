import type {Battle} from '~/api/schema';
import {getPlayerDeck} from '../battle';
import {type Deck, DECK_SIZE, getCardIds, getDeckKey} from '../deck';
import {WAR_DECK_COUNT} from './warDeckSet';

const WAR_MODES: Battle['mode'][] = ['war', 'warDuel', 'boatAttack'];
const MAX_RECENT_DECKS = 12;

export interface RecentWarDeck extends Deck {
  playedAt: string;
}

/** The distinct decks of war battles and of every duel round. Both lists are newest first. */
export function listRecentWarDecks(battles: Battle[]): RecentWarDeck[] {
  const deckByKey = new Map<string, RecentWarDeck>();
  for (const battle of battles.filter(({mode}) => WAR_MODES.includes(mode))) {
    const rounds = battle.rounds.length > 0 ? battle.rounds : [battle];
    for (const deck of rounds.map(getPlayerDeck)) {
      if (deck.cards.length === DECK_SIZE && !deckByKey.has(getDeckKey(deck))) {
        deckByKey.set(getDeckKey(deck), {...deck, playedAt: battle.time});
      }
    }
  }
  return [...deckByKey.values()].slice(0, MAX_RECENT_DECKS);
}

/** The newest decks that share no card, which skips the earlier versions of an edited deck. */
export function selectLatestWarDecks(recentDecks: Deck[]): Deck[] {
  const selectedDecks: Deck[] = [];
  for (const deck of recentDecks) {
    const usedCardIds = selectedDecks.flatMap(getCardIds);
    if (!getCardIds(deck).some(cardId => usedCardIds.includes(cardId))) {
      selectedDecks.push(deck);
    }
  }
  return selectedDecks.slice(0, WAR_DECK_COUNT);
}
