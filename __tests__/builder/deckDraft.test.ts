import {bundledCatalog} from '~/assets/bundledCatalog';
import {createSampleDeck} from '../../dev/fakeServer/sampleDecks';
import {
  addCard,
  createDraft,
  equipFormsBySlot,
  swapSlots,
} from '~/domain/deckDraft';
import {createDeckCard, getCardForm} from '~/domain/deckSlots';

const {getCard} = bundledCatalog;

function addCards(names, lookup = getCard) {
  return createSampleDeck(names).cards.reduce(
    (slots, card) => addCard(slots, card, lookup),
    createDraft().slots,
  );
}

function describeSlots(slots) {
  return slots
    .slice(0, 4)
    .map(card => card && `${getCard(card.cardId).name} ${getCardForm(card)}`);
}

describe('addCard', () => {
  it('fills the first empty slot', () => {
    expect(describeSlots(addCards('Hog Rider, The Log'))).toEqual([
      'Hog Rider base',
      'The Log base',
      null,
      null,
    ]);
  });

  it('gives an evolution the special slot of a base card', () => {
    expect(describeSlots(addCards('Hog Rider, Tesla'))).toEqual([
      'Tesla evolution',
      'Hog Rider base',
      null,
      null,
    ]);
  });

  it('keeps the forms that are already equipped', () => {
    expect(describeSlots(addCards('Tesla, Firecracker, Bats'))).toEqual([
      'Tesla evolution',
      'Bats base',
      'Firecracker evolution',
      null,
    ]);
  });

  it('moves a champion to the Hero slot', () => {
    expect(describeSlots(addCards('Monk'))[1]).toBe('Monk base');
  });

  it('prefers the form of the added card', () => {
    const [{cardId}] = createSampleDeck('Knight').cards;

    const slots = addCard(
      createDraft().slots,
      createDeckCard(cardId, 'hero'),
      getCard,
    );

    expect(describeSlots(slots)[1]).toBe('Knight hero');
  });

  it('equips no form that the lookup lacks', () => {
    const lookup = id => ({...getCard(id), hasEvolution: false});

    expect(describeSlots(addCards('Tesla', lookup))[0]).toBe('Tesla base');
  });

  it('ignores a card that is already in the deck', () => {
    expect(addCards('Tesla, Tesla')).toEqual(addCards('Tesla'));
  });

  it('ignores a ninth card', () => {
    const names = 'Zap, Rocket, Miner, Golem, Bats, Tesla, Arrows, Poison';

    expect(addCards(`${names}, Monk`)).toEqual(addCards(names));
  });
});

describe('swapSlots', () => {
  it('gives each card the form of its new slot', () => {
    const {slots} = createDraft(
      createSampleDeck('Tesla, Hog Rider, The Log, Bats', ['evolution']),
    );

    expect(describeSlots(swapSlots(slots, 0, 3, getCard))).toEqual([
      'Bats evolution',
      'Hog Rider base',
      'The Log base',
      'Tesla base',
    ]);
  });
});

describe('equipFormsBySlot', () => {
  it('plays a card with both forms as its evolution in the Wild slot', () => {
    const deck = createSampleDeck('Tesla, Musketeer, Knight, Bats');

    expect(equipFormsBySlot(deck, getCard).cards.map(getCardForm)).toEqual([
      'evolution',
      'hero',
      'evolution',
      'base',
    ]);
  });
});
