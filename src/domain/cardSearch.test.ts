import {searchCards} from './cardSearch';

const cards = [
  'Mini P.E.K.K.A',
  'P.E.K.K.A',
  'X-Bow',
  'Mega Knight',
  'Electro Wizard',
  'Royal Hogs',
  'Hog Rider',
].map(name => ({name}));

const findNames = text => searchCards(cards, text).map(card => card.name);

describe('searchCards', () => {
  it.each([
    ['pekka', ['P.E.K.K.A', 'Mini P.E.K.K.A']],
    [' Mini Pekka ', ['Mini P.E.K.K.A']],
    ['x bow', ['X-Bow']],
    ['hog', ['Hog Rider', 'Royal Hogs']],
    ['mk', ['Mega Knight']],
    ['e-wiz', ['Electro Wizard']],
    ['(.*', []],
  ])('answers %j with %j', (text, names) => {
    expect(findNames(text)).toEqual(names);
  });

  it('returns every card for blank text', () => {
    expect(searchCards(cards, '  ')).toEqual(cards);
  });
});
