import {readdirSync} from 'node:fs';
import {PERSISTED_STORES} from './persistedStores';

describe('PERSISTED_STORES', () => {
  it('lists every store of this directory', () => {
    const unlistedNames = readdirSync(__dirname)
      .filter(fileName => fileName.endsWith('Store.ts'))
      .flatMap(fileName => Object.entries(require(`./${fileName}`)))
      .filter(([, value]) => value.hydrate && !PERSISTED_STORES.includes(value))
      .map(([name]) => name);

    expect(unlistedNames).toEqual([]);
  });
});
