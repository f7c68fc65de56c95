import {AxiosError} from 'axios';
import type {OwnedCard, PlayerProfile} from '~/api/schema';
import {bundledCatalog} from '~/assets/bundledCatalog';
import {DEFAULT_TOWER_TROOP_ID} from '~/domain/deckLink';
import {ErrorReply, type FakeServer} from './fakeServer';
import {getSampleCardIds, HOG_CYCLE} from './sampleDecks';

/** Any other tag gives 404 `player_not_found`. */
export const FAKE_PLAYER_TAGS = {
  member: '#2PP',
  otherMember: '#2PYLQ08G',
  noClan: '#2QQ',
  privateClan: '#2RR',
  slowReply: '#LLL',
  serverError: '#PPP',
} as const;

/** The war routes answer 403 for `private`. */
export const FAKE_CLAN_TAGS = {open: '#8CC', private: '#8VV'} as const;

const missingCardIds = getSampleCardIds('Princess, X-Bow, Sparky, Lava Hound');

const ownedCards: OwnedCard[] = bundledCatalog.cards
  .filter(card => !missingCardIds.includes(card.id))
  .map(card => {
    const level = 11 + (card.id % 6);
    return {
      cardId: card.id,
      level,
      maxLevel: 16,
      evolutionLevel: card.hasEvolution && card.id % 2 === 0 ? 1 : 0,
      isHero: card.hasHero && card.id % 2 === 0,
      masteryLevel: card.id % 8,
      count: 120,
      nextUpgrade: level < 16 ? {copies: 500, gold: 40_000} : null,
    };
  });

export const SAMPLE_PROFILE: PlayerProfile = {
  tag: FAKE_PLAYER_TAGS.member,
  name: 'River Fox',
  trophies: 8_412,
  bestTrophies: 8_655,
  trophyBand: 'from8000',
  arenaId: 54000031,
  arenaName: 'Clash Fest',
  arenaNumber: 21,
  rankedLeague: null,
  kingTowerLevel: 14,
  wins: 2_700,
  losses: 2_300,
  winRate: 0.54,
  battleCount: 5_200,
  threeCrownWins: 910,
  skillScore: 61,
  clan: {tag: FAKE_CLAN_TAGS.open, name: 'Night Harbor', role: 'elder'},
  cards: ownedCards,
  towerTroops: [DEFAULT_TOWER_TROOP_ID, 159000002].map(towerTroopId => ({
    towerTroopId,
    level: 14,
    maxLevel: 16,
    count: 30,
  })),
  towerTroopId: 159000002,
  currentDeck: {
    cards: HOG_CYCLE.cards.map(card => ({
      ...card,
      level: 11 + (card.cardId % 6),
    })),
    towerTroopId: 159000002,
    source: 'battle',
  },
  fetchedAt: '2027-01-09T09:20:00Z',
  isStale: false,
};

const CHANGES_BY_TAG: Record<string, Partial<PlayerProfile>> = {
  [FAKE_PLAYER_TAGS.member]: {},
  [FAKE_PLAYER_TAGS.otherMember]: {name: 'Storm Crow', trophies: 9_030},
  [FAKE_PLAYER_TAGS.noClan]: {name: 'Lone Wolf', clan: null},
  [FAKE_PLAYER_TAGS.privateClan]: {
    name: 'Quiet Owl',
    clan: {tag: FAKE_CLAN_TAGS.private, name: 'Closed Gate', role: 'member'},
  },
};

export function addPlayersRoutes(server: FakeServer): void {
  server.reply('get', '/players/{tag}', ({path}) => {
    const tag = `#${path.tag}`;
    if (tag === FAKE_PLAYER_TAGS.slowReply) {
      throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
    }
    if (tag === FAKE_PLAYER_TAGS.serverError) {
      throw new ErrorReply(500, 'internal_error');
    }
    const changes = CHANGES_BY_TAG[tag];
    if (!changes) {
      throw new ErrorReply(404, 'player_not_found');
    }
    return {...SAMPLE_PROFILE, tag, ...changes};
  });
}
