import fc from 'fast-check';
import {getCardIds} from './deck';
import {buildDeckLink, buildGameSchemeLink, parseDeckLink} from './deckLink';
import {createDeckCard} from './deckSlots';

const HOG_IDS = [
  26000014, 26000038, 27000000, 26000021, 26000010, 26000030, 28000000,
  28000011,
];
const HOG_LIST = HOG_IDS.join(';');
const HOG_LINK = `https://link.clashroyale.com/en?clashroyale://copyDeck?deck=${HOG_LIST}&slots=0;0;0;0;0;0;0;0&tt=159000001`;

function createDeck(cardIds, towerTroopId) {
  return {cards: cardIds.map(id => createDeckCard(id, 'base')), towerTroopId};
}

describe('buildDeckLink', () => {
  it('lists the cards in slot order with the tower troop', () => {
    expect(buildDeckLink(createDeck(HOG_IDS, 159000001))).toBe(HOG_LINK);
  });

  it('sends Tower Princess for a deck without a tower troop', () => {
    expect(buildGameSchemeLink(createDeck(HOG_IDS, null))).toBe(
      `clashroyale://copyDeck?deck=${HOG_LIST}&slots=0;0;0;0;0;0;0;0&tt=159000000`,
    );
  });
});

describe('parseDeckLink', () => {
  it.each([
    [
      'https://link.clashroyale.com/en?clashroyale://copyDeck?deck=',
      '26000007;28000015;26000059;26000012;28000001;26000037;27000000;26000106',
      '&slots=0;0;0;0;0;0;0;0&tt=159000000&id=2PP',
    ],
    [
      'https://link.clashroyale.com/en/?clashroyale://copyDeck?deck=',
      '26000001;26000000;27000006;26000010;26000030;28000011;28000000;27000008',
      '&tt=159000000&l=Royals',
    ],
    [
      'https://link.clashroyale.com/es/?clashroyale://copyDeck?deck=',
      '26000036;26000000;26000093;27000006;26000087;26000035;28000017;28000000',
      '&slots=0;0;0;0;0;0;0;0&tt=159000000&l=Royals&id=2PP',
    ],
    [
      'https://link.clashroyale.com/en?clashroyale://copyDeck?deck=',
      '28000004;26000000;26000026;27000003;26000041;26000030;28000011;28000003',
      '&slots=0;0;0;0;0;0;0;0&tt=159000000',
    ],
    [
      'https://link.clashroyale.com/en/?clashroyale://copyDeck?deck=',
      '26000010;26000014;26000021;26000030;26000038;27000000;28000000;28000011',
      '&l=Royals&tt=159000000',
    ],
    [
      'https://link.clashroyale.com/deck/en?deck=',
      '26000033;26000022;28000001;28000008;26000008;26000021;26000024;26000039',
      '',
    ],
    [
      'clashroyale://copyDeck?deck=',
      '26000002;26000001;26000013;26000005;28000000;26000012;26000015;26000016',
      '',
    ],
  ])('reads %s%s%s inside a message', (prefix, cardList, suffix) => {
    const {deck} = parseDeckLink(
      `Try my deck!\n${prefix}${cardList}${suffix}.`,
    );

    expect(getCardIds(deck).join(';')).toBe(cardList);
    expect(deck.towerTroopId).toBe(suffix ? 159000000 : null);
  });

  it.each([
    ['percent-encoded', encodeURIComponent(HOG_LINK)],
    ['encoded twice', encodeURIComponent(encodeURIComponent(HOG_LINK))],
    ['HTML-escaped', HOG_LINK.replaceAll('&', '&amp;')],
    ['split by zero-width spaces', HOG_LINK.replaceAll(';', ';\u200b')],
    ['in brackets after a percent sign', `100% win (${HOG_LINK}), really`],
    ['followed by another link', `${HOG_LINK} clashroyale://copyDeck?deck=1`],
  ])('reads a link that is %s', (_description, message) => {
    expect(parseDeckLink(message)).toEqual({
      deck: createDeck(HOG_IDS, 159000001),
    });
  });

  it.each([
    [
      'duplicateCards',
      `link.clashroyale.com/en?clashroyale://copyDeck?deck=${'26000009;'.repeat(8)}&slots=0;0;0;0;0;0;0;0&tt=159000000`,
    ],
    [
      'invalidCards',
      'https://link.clashroyale.com/deck/en?deck=n/a;n/a;n/a;n/a;n/a;n/a;n/a;n/a',
    ],
    ['wrongCardCount', HOG_LINK.slice(0, 90)],
    ['noLink', 'https://link.clashroyale.com/invite/friend/en?tag=2PP'],
    ['noLink', ''],
    ['messageTooLong', HOG_LINK.padStart(10_001)],
  ])('reports %s', (error, message) => {
    expect(parseDeckLink(message)).toEqual({error});
  });

  it('parses every built link back to its deck', () => {
    const cardIds = fc.uniqueArray(fc.integer({min: 26e6, max: 28_000_200}), {
      minLength: 8,
      maxLength: 8,
    });
    const towerTroopId = fc.integer({min: 159000000, max: 159000009});

    fc.assert(
      fc.property(cardIds, towerTroopId, (ids, troopId) => {
        const deck = createDeck(ids, troopId);
        expect(parseDeckLink(buildDeckLink(deck))).toEqual({deck});
      }),
      {seed: 1},
    );
  });
});
