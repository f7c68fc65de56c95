import {createCardCatalog} from './cardCatalog';

const bundledList = {
  items: [{id: 1, name: 'Knight', hasHero: false}],
  towerTroops: [{id: 9, name: 'Cannoneer'}],
};
const serverList = {
  items: [
    {id: 1, name: 'Knight', hasHero: true},
    {id: 2, name: 'New Card'},
  ],
  towerTroops: [],
};
const catalog = createCardCatalog([bundledList, serverList], 'Unknown card');

describe('createCardCatalog', () => {
  it('lists each card of every list once', () => {
    expect(catalog.cards.map(card => card.id)).toEqual([1, 2]);
  });

  it('takes a card from the last list that has it', () => {
    expect(catalog.getCard(1).hasHero).toBe(true);
  });

  it('finds a tower troop', () => {
    expect(catalog.getCard(9).name).toBe('Cannoneer');
  });

  it('gives a neutral card for an unknown id', () => {
    expect(catalog.getCard(7)).toMatchObject({id: 7, name: 'Unknown card'});
  });
});
