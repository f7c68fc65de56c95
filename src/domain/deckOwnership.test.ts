import {getDeckOwnership} from './deckOwnership';
import {createDeckCard} from './deckSlots';

const deck = {
  cards: [
    createDeckCard(1, 'evolution'),
    createDeckCard(2, 'hero'),
    createDeckCard(3, 'evolution'),
  ],
};
const collection = [
  {cardId: 1, level: 14, evolutionLevel: 1, isHero: false},
  {cardId: 2, level: 11, evolutionLevel: 1, isHero: false},
  {cardId: 9, level: 1, evolutionLevel: 0, isHero: false},
];

describe('getDeckOwnership', () => {
  it('lists the cards that the player lacks', () => {
    expect(getDeckOwnership(deck, collection).missingCardIds).toEqual([3]);
  });

  it('lists owned cards whose form is locked', () => {
    expect(getDeckOwnership(deck, collection).lockedFormCards).toEqual([
      deck.cards[1],
    ]);
  });

  it('averages the levels of the deck’s owned cards', () => {
    expect(getDeckOwnership(deck, collection).meanLevel).toBe(12.5);
  });

  it('has no mean level without an owned card', () => {
    expect(getDeckOwnership(deck, []).meanLevel).toBeNull();
  });
});
