import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createResults} from '../../dev/fakeServer/battleFactories';
import {replyWithBattles} from '../../dev/fakeServer/battlesRoutes';
import {restartApp} from '../../dev/testing/renderApp';
import {
  HOUR_MS,
  renderSession,
  returnToForeground,
} from '../../dev/testing/renderSession';

const TILT_TITLE = 'Tilt alert: 3 losses in a row';

/** Serves the first `count` of `battles` in the order played, and polls. */
async function pollFirstBattles(server, battles, count) {
  replyWithBattles(server, battles.slice(-count));
  await returnToForeground();
}

describe('tilt alerts', () => {
  it('acceptance check 5: three losses show the banner and send a push', async () => {
    const {services} = await renderSession(createResults('WLLL'), {
      permission: 'granted',
    });

    expect(await screen.findByText(TILT_TITLE)).toBeTruthy();
    await waitFor(() =>
      expect(services.push.shownAlerts).toEqual([
        {
          title: TILT_TITLE,
          body: 'Take a break. The arena will still be there.',
        },
      ]),
    );
  });

  it('shows only a banner after two losses', async () => {
    const {services} = await renderSession(createResults('LL'), {
      permission: 'granted',
    });

    expect(await screen.findByText('Two losses in a row')).toBeTruthy();
    expect(services.push.shownAlerts).toEqual([]);
  });

  it('names the leak after two leaky losses', async () => {
    await renderSession(createResults('LL', {leakSeconds: 9}));

    expect(
      await screen.findByText(/A lot of elixir leaked in both/),
    ).toBeTruthy();
  });

  it('notifies once per streak', async () => {
    const battles = createResults('LLLLWLLL');
    const {server, services} = await renderSession(battles.slice(-3), {
      permission: 'granted',
    });
    await screen.findByText(TILT_TITLE);

    await pollFirstBattles(server, battles, 4);
    await screen.findByText('Tilt alert: 4 losses in a row');
    expect(services.push.shownAlerts).toHaveLength(1);

    await pollFirstBattles(server, battles, 8);
    await waitFor(() => expect(services.push.shownAlerts).toHaveLength(2));
  });

  it('does not notify again after a restart', async () => {
    const {services} = await renderSession(createResults('LLL'), {
      permission: 'granted',
    });
    await screen.findByText(TILT_TITLE);

    await restartApp(services);
    fireEvent.press(screen.getByRole('tab', {name: 'Session'}));

    await screen.findByText(TILT_TITLE);
    expect(services.push.shownAlerts).toHaveLength(1);
  });

  it('never notifies about a session that has ended', async () => {
    const battles = createResults('LLL', {timestamp: Date.now() - HOUR_MS});
    const {services} = await renderSession(battles, {permission: 'granted'});

    await screen.findByText('Last session');
    expect(services.push.shownAlerts).toEqual([]);
  });

  it('alerts inside the app on another screen when permission is denied', async () => {
    const {server, services} = await renderSession([], {
      permission: 'denied',
      route: null,
    });

    await pollFirstBattles(server, createResults('LLL'), 3);

    expect(await screen.findByText(TILT_TITLE)).toBeTruthy();
    expect(services.push.shownAlerts).toEqual([]);
  });

  it('asks for permission only once a losing streak begins', async () => {
    const battles = createResults('LL');
    const {server, services} = await renderSession(battles.slice(-1));
    await screen.findByText('1 L');
    expect(screen.queryByRole('button', {name: 'Notify me'})).toBeNull();

    await pollFirstBattles(server, battles, 2);
    fireEvent.press(await screen.findByRole('button', {name: 'Notify me'}));

    await waitFor(() =>
      expect(screen.queryByRole('button', {name: 'Notify me'})).toBeNull(),
    );
    expect(services.push.permission).toBe('granted');
  });

  it('sends nothing when switched off in Settings', async () => {
    const {server, services} = await renderSession([], {permission: 'granted'});
    fireEvent.press(screen.getByRole('tab', {name: 'More'}));
    fireEvent.press(await screen.findByRole('button', {name: 'Settings'}));
    fireEvent.press(await screen.findByRole('switch', {name: 'Tilt alerts'}));

    await pollFirstBattles(server, createResults('LLL'), 3);

    await screen.findByText(TILT_TITLE, {includeHiddenElements: true});
    expect(services.push.shownAlerts).toEqual([]);
  });

  it('leads to the phone’s settings after the prompt was refused', async () => {
    const {services} = await renderSession([], {route: ['Settings']});
    services.push.promptAnswer = 'denied';

    fireEvent.press(
      await screen.findByRole('button', {name: 'Allow notifications'}),
    );
    fireEvent.press(
      await screen.findByRole('button', {name: 'Allow in phone settings'}),
    );

    expect(services.linking.openSettings).toHaveBeenCalled();
  });
});
