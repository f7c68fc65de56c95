import {fireEventAsync, screen} from '@testing-library/react-native';
import {useProfileStore} from '~/store/profileStore';
import {FAKE_PLAYER_TAGS} from '../../dev/fakeServer/playersRoutes';
import {pressButton} from '../../dev/testing/actions';
import {renderApp, setOnline} from '../../dev/testing/renderApp';

async function submitTag(text) {
  await fireEventAsync.changeText(
    screen.getByLabelText('Your player tag'),
    text,
  );
  await pressButton('Find me');
}

const getPlayerRequests = server =>
  server.requests.filter(({url}) => url.startsWith('/players'));

describe('Onboarding', () => {
  it('acceptance check 1: an invalid tag shows an inline error and makes no request', async () => {
    const {server} = await renderApp({isFreshInstall: true});
    const requestCount = server.requests.length;

    await submitTag('#ABC');

    expect(await screen.findByText(/Tags never have “A”/)).toBeTruthy();
    expect(server.requests).toHaveLength(requestCount);
    expect(getPlayerRequests(server)).toEqual([]);
  });

  it.each([
    ['', 'Enter a player tag.'],
    ['{2PP}', /Tags never have “{”/],
    ['#2P', 'A tag has at least 3 characters after the #.'],
  ])('explains what is wrong with %j', async (text, message) => {
    await renderApp({isFreshInstall: true});

    await submitTag(text);

    expect(await screen.findByText(message)).toBeTruthy();
  });

  it('shows name and trophies for a loosely typed tag', async () => {
    await renderApp({isFreshInstall: true});

    await submitTag(' 2pp ');

    expect(await screen.findByText('River Fox')).toBeTruthy();
    expect(screen.getByText('8,412')).toBeTruthy();
  });

  it('links the confirmed tag and opens Decks', async () => {
    await renderApp({isFreshInstall: true});
    await submitTag('2pp');

    await pressButton('That’s me');

    expect(await screen.findByText('Hog 2.6')).toBeTruthy();
    expect(useProfileStore.getState().playerTag).toBe('#2PP');
  });

  it('discards the profile when the tag is edited', async () => {
    await renderApp({isFreshInstall: true});
    await submitTag('#2PP');
    await screen.findByText('River Fox');

    await fireEventAsync.changeText(
      screen.getByLabelText('Your player tag'),
      '#2PPP',
    );

    expect(await screen.findByRole('button', {name: 'Find me'})).toBeTruthy();
    expect(screen.queryByText('River Fox')).toBeNull();
  });

  it('looks up a pasted tag at once', async () => {
    const {services} = await renderApp({isFreshInstall: true});
    services.clipboard.setText('Add me: #2PP\n');

    await pressButton('Paste');

    expect(await screen.findByText('River Fox')).toBeTruthy();
  });

  it('says so when the clipboard is empty', async () => {
    await renderApp({isFreshInstall: true});

    await pressButton('Paste');

    expect(await screen.findByText(/Nothing to paste/)).toBeTruthy();
  });

  it.each([
    ['#222', 'No player found for this tag'],
    [FAKE_PLAYER_TAGS.slowReply, /taking too long/],
    [FAKE_PLAYER_TAGS.serverError, /The server had a problem/],
  ])('names the cause when the lookup of %s fails', async (tag, message) => {
    await renderApp({isFreshInstall: true});

    await submitTag(tag);

    expect(await screen.findByText(message)).toBeTruthy();
  });

  it('retries the same tag after a failure', async () => {
    const {server} = await renderApp({isFreshInstall: true});
    server.isReachable = false;
    await submitTag('#2PP');
    await screen.findByText(/Can’t reach the server/);
    server.isReachable = true;

    await pressButton('Find me');

    expect(await screen.findByText('River Fox')).toBeTruthy();
  });

  it('disables the lookup offline', async () => {
    await renderApp({isFreshInstall: true});

    await setOnline(false);

    expect(screen.getByRole('button', {name: 'Find me'})).toBeDisabled();
  });

  it('opens Decks without a tag', async () => {
    await renderApp({isFreshInstall: true});

    await pressButton('Browse decks first');

    expect(await screen.findByText('Hog 2.6')).toBeTruthy();
  });

  it('shows Supercell’s notice', async () => {
    await renderApp({isFreshInstall: true});

    expect(screen.getByText(/not endorsed by Supercell/)).toBeTruthy();
  });
});

describe('Link tag', () => {
  it('replaces the linked tag and goes back', async () => {
    await renderApp({playerTag: '#2PP', route: ['LinkTag']});
    await submitTag(FAKE_PLAYER_TAGS.noClan);

    await pressButton('That’s me');

    expect(await screen.findByText('Linked to Lone Wolf')).toBeTruthy();
    expect(screen.queryByLabelText('Your player tag')).toBeNull();
    expect(useProfileStore.getState().playerTag).toBe(FAKE_PLAYER_TAGS.noClan);
  });
});
