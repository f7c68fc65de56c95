import {fireEventAsync, screen} from '@testing-library/react-native';
import {navigationRef} from '~/navigation/navigationRef';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {SAMPLE_EFFICIENCY} from '../../dev/fakeServer/warRoutes';
import {pressButton} from '../../dev/testing/actions';
import {renderAppAs} from '../../dev/testing/renderAppAs';
import {findRowNames, WAR_OPTIONS} from './warScreen';

function openEfficiency(tier, options = {}) {
  const route = ['ClanWar', {segment: 'efficiency'}];
  return renderAppAs(tier, {...WAR_OPTIONS, route, ...options});
}

describe('Clan efficiency', () => {
  it.each([
    ['free', /Unlock/],
    ['expired', /Renew/],
  ])(
    'leads the %s user to the paywall without a request',
    async (tier, label) => {
      const {server} = await openEfficiency(tier);

      await pressButton(label);
      await screen.findAllByText(/year/i);

      expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
      expect(server.requests.map(({url}) => url)).not.toContain(
        '/clans/8CC/efficiency',
      );
    },
  );

  it('ranks members by medals per deck', async () => {
    await openEfficiency('pro');

    expect(await findRowNames('efficiencyRow')).toEqual([
      'Quill',
      'Tako',
      'Juniper',
    ]);
  });

  it('shares the table in the chosen order, without new members', async () => {
    const {services} = await openEfficiency('pro');

    await pressButton('Attendance');
    await pressButton('Share efficiency');
    await pressButton('Share');

    expect(services.share.shareText).toHaveBeenCalledWith(
      [
        'Night Harbor · Last 2 war weeks',
        'Medals per deck · attendance · trend',
        '',
        '1. Tako: 150 · 100%',
        '2. Quill: 190 · 50%',
      ].join('\n'),
    );
  });

  it('charts a member’s weeks', async () => {
    await openEfficiency('pro');

    await fireEventAsync.press(await screen.findByText('Tako'));

    expect(await screen.findByRole('slider')).toHaveAccessibilityValue({
      text: '150 · Jan 4 · 16 of 16 decks',
    });
  });

  it('explains a clan without a finished week', async () => {
    const server = createFakeServer();
    server.reply('get', '/clans/{tag}/efficiency', () => ({
      ...SAMPLE_EFFICIENCY,
      weeks: [],
    }));
    await openEfficiency('pro', {server});

    expect(await screen.findByText('No finished wars yet')).toBeOnTheScreen();
  });
});
