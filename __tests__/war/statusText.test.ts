import {groupMembers} from '~/domain/war/memberGroups';
import {buildStatusText} from '~/domain/war/statusText';
import {
  createParticipant,
  createWarStatus,
  WAR_FETCHED_AT,
} from '../../dev/fakeServer/warFactories';

function buildText(changes = {}) {
  const status = createWarStatus(changes);
  const groups = groupMembers(status, []);
  return buildStatusText(
    status,
    status.day,
    groups,
    Date.parse(WAR_FETCHED_AT),
  );
}

describe('buildStatusText', () => {
  it('names who has to attack, then gives the standings', () => {
    expect(buildText().split('\n')).toEqual([
      'Night Harbor · War day 3 of 4',
      'Ends in about 5 h · 12 decks left today',
      '',
      'Not attacked yet (2):',
      'Juniper, Marlow',
      '',
      'Decks left:',
      'Tako (3), River Fox (1)',
      '',
      '1. Red Lantern · boat 6,820 · 900 medals today',
      '2. Night Harbor · boat 6,240 · 1,200 medals today',
    ]);
  });

  it.each([
    [{phase: 'training'}, 'Nobody has to attack today'],
    [{phase: 'finished'}, 'Past the finish line'],
    [{isAttackerLimitReached: true}, '50 players have attacked today'],
  ])('names nobody who is exempt through %j', (changes, reason) => {
    const participants = [createParticipant('Marlow', 0, {decksOwed: 0})];

    const text = buildText({...changes, participants});

    expect(text).toContain(reason);
    expect(text).toContain('Red Lantern');
    expect(text).not.toContain('Marlow');
  });

  it('gives medals without boats in Colosseum week', () => {
    expect(buildText({phase: 'colosseum'})).toContain(
      '2. Night Harbor · 1,200 medals',
    );
  });

  it.each(['<<Ace>>', '{{count}}', '$t(war.title)', '⚡山火山'])(
    'keeps the name %s as text',
    name => {
      const participants = [createParticipant(name, 0)];

      expect(buildText({participants})).toContain(`\n${name}\n`);
    },
  );

  it('isolates a right-to-left name from its deck count', () => {
    const participants = [createParticipant('نسر', 1)];

    expect(buildText({participants})).toContain('\u2068نسر\u2069 (3)');
  });
});
