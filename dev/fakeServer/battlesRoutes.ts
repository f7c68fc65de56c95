import type {Battle, PlayerBattles} from '~/api/schema';
import {createResults} from './battleFactories';
import type {FakeServer} from './fakeServer';

/** Every tag gets a live session of 5 wins and 3 losses. */
export function addBattlesRoutes(server: FakeServer): void {
  const timestamp = Date.now() - 60_000;
  server.reply('get', '/players/{tag}/battles', ({path}) =>
    createPlayerBattles(
      createResults('WLWLLWWW', {playerTag: `#${path.tag}`, timestamp}),
    ),
  );
}

/** `battles` is newest first. */
export function replyWithBattles(
  server: FakeServer,
  battles: Battle[],
  fields: Partial<PlayerBattles> = {},
): void {
  server.reply('get', '/players/{tag}/battles', () => ({
    ...createPlayerBattles(battles),
    ...fields,
  }));
}

function createPlayerBattles(items: Battle[]): PlayerBattles {
  return {
    items,
    liveWinChance: {
      winChance: 0.52,
      margin: 0.09,
      deckWinRate: 0.55,
      recentWins: 6,
      recentBattleCount: 10,
      levelGap: -0.3,
    },
    fetchedAt: new Date().toISOString(),
    isStale: false,
    isSampleData: false,
  };
}
