import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {navigationRef} from '~/navigation/navigationRef';
import {FAKE_PLAYER_TAGS} from '../../dev/fakeServer/playersRoutes';
import {createWarStatus} from '../../dev/fakeServer/warFactories';
import {pressButton} from '../../dev/testing/actions';
import {restartApp} from '../../dev/testing/renderApp';
import {findRowNames, openWar} from './warScreen';

describe('Clan War, today', () => {
  it('acceptance check 8: lists the two members at 0 decks first and names both in the shared text', async () => {
    const {services} = await openWar();

    expect((await findRowNames('memberRow')).slice(0, 2)).toEqual([
      'Juniper',
      'Marlow',
    ]);
    expect(screen.getByText('2 have not attacked')).toBeOnTheScreen();
    await pressButton('Share status');
    await pressButton('Share');

    expect(services.share.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Not attacked yet (2):\nJuniper, Marlow'),
    );
  });

  it('labels boat progress, medals and the projection', async () => {
    await openWar();

    expect(
      await screen.findByLabelText(
        'Rank 2 · Night Harbor · boat 6,240 · 1,200 medals · Projected 3,000 · 12 decks left today',
      ),
    ).toBeOnTheScreen();
  });

  it('lists former members last, in their own group', async () => {
    await openWar();

    expect((await findRowNames('memberRow')).at(-1)).toBe('Drifter');
    expect(screen.getByText('1 has left the clan')).toBeOnTheScreen();
  });

  it('opens a member’s profile', async () => {
    await openWar();

    await fireEventAsync.press(await screen.findByText('Marlow'));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'PlayerProfile',
      params: {playerTag: FAKE_PLAYER_TAGS.otherMember},
    });
  });

  it('keeps an excused member out of the copied text', async () => {
    const {services} = await openWar();

    await pressButton('Excuse Marlow for today');
    await pressButton('Share status');
    await pressButton('Copy');

    const text = await services.clipboard.getText();
    expect(text).toContain('Juniper');
    expect(text).not.toContain('Marlow');
  });

  it('keeps an excuse after a restart', async () => {
    const {services} = await openWar();
    await pressButton('Excuse Marlow for today');

    await restartApp(services);
    await act(async () => navigationRef.navigate('ClanWar'));

    expect(await screen.findByText('1 is excused today')).toBeOnTheScreen();
  });

  it('clears an excuse when the day changes', async () => {
    const {services} = await openWar();
    await pressButton('Excuse Marlow for today');
    await screen.findByText('1 has not attacked');

    await act(async () =>
      services.socketServer.emitUpdate(createWarStatus({periodIndex: 6})),
    );

    expect(await screen.findByText('2 have not attacked')).toBeOnTheScreen();
  });
});
