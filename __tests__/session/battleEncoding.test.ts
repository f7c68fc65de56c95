import {createDuel} from '../../dev/fakeServer/battleFactories';
import {decodeBattle, encodeBattle} from '~/domain/battleEncoding';

it('restores levels, forms and rounds from the stored JSON', () => {
  const duel = createDuel();

  expect(decodeBattle(JSON.parse(JSON.stringify(encodeBattle(duel))))).toEqual(
    duel,
  );
});
