import type {ClanEfficiency} from '~/api/schema';
import {ErrorReply, type FakeRequest, type FakeServer} from './fakeServer';
import {FAKE_CLAN_TAGS} from './playersRoutes';
import {
  createMemberEfficiency,
  createWarStatus,
  WAR_FETCHED_AT,
} from './warFactories';

export const SAMPLE_EFFICIENCY: ClanEfficiency = {
  clanTag: FAKE_CLAN_TAGS.open,
  clanName: 'Night Harbor',
  weeks: [
    {endedAt: '2026-12-28T09:51:00Z', possibleDecks: 16},
    {endedAt: '2027-01-04T09:51:00Z', possibleDecks: 16},
  ],
  medalsPerDeck: 164,
  attendance: 0.75,
  items: [
    createMemberEfficiency('Tako'),
    createMemberEfficiency('Quill', {medalsPerDeck: 190, attendance: 0.5}),
    createMemberEfficiency('Juniper', {
      decksUsed: 0,
      medalsPerDeck: null,
      attendance: null,
      isLowData: true,
      weeks: [null, null],
    }),
  ],
  fetchedAt: WAR_FETCHED_AT,
  isStale: false,
};

export function addWarRoutes(server: FakeServer): void {
  server.reply('get', '/clans/{tag}/war', request => {
    requireOpenClan(request);
    return createWarStatus();
  });
  server.reply('get', '/clans/{tag}/efficiency', request => {
    requireOpenClan(request);
    return SAMPLE_EFFICIENCY;
  });
}

function requireOpenClan({path}: FakeRequest): void {
  if (`#${path.tag}` === FAKE_CLAN_TAGS.private) {
    throw new ErrorReply(403, 'forbidden');
  }
  if (`#${path.tag}` !== FAKE_CLAN_TAGS.open) {
    throw new ErrorReply(404, 'clan_not_found');
  }
}
