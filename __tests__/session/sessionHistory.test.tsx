import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {navigationRef} from '~/navigation/navigationRef';
import {useProfileStore} from '~/store/profileStore';
import {createResults} from '../../dev/fakeServer/battleFactories';
import {replyWithBattles} from '../../dev/fakeServer/battlesRoutes';
import {pressButton} from '../../dev/testing/actions';
import {restartApp} from '../../dev/testing/renderApp';
import {
  renderSession,
  returnToForeground,
} from '../../dev/testing/renderSession';

const HISTORY = ['SessionHistory'];
const tuesdayBattles = createResults('WWL', {
  timestamp: new Date(2027, 0, 5, 20).getTime(),
});
const fridayBattles = createResults('L', {
  timestamp: new Date(2027, 0, 8, 9).getTime(),
});

const renderHistory = () =>
  renderSession([...fridayBattles, ...tuesdayBattles], {route: HISTORY});
async function renameTuesday(name) {
  await pressButton('Rename Tuesday evening');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

async function restartOnHistory(services) {
  await restartApp(services);
  await act(async () => navigationRef.navigate(...HISTORY));
}

describe('History', () => {
  it('opens a past session with its battles', async () => {
    await renderHistory();

    fireEvent.press(await screen.findByText('Tuesday evening'));

    expect(await screen.findByLabelText('Score 56')).toBeTruthy();
    expect(screen.getAllByTestId('battle-row')).toHaveLength(3);
  });

  it('keeps a new name across a restart', async () => {
    const {services} = await renderHistory();

    await renameTuesday('  Push to 9k 🏆 ');
    await restartOnHistory(services);

    expect(await screen.findByText('Push to 9k 🏆')).toBeTruthy();
  });

  it('keeps the name when an earlier battle joins the session', async () => {
    const {server} = await renderHistory();
    await renameTuesday('Push');
    replyWithBattles(
      server,
      createResults('W', {timestamp: new Date(2027, 0, 5, 19, 40).getTime()}),
    );

    await returnToForeground();

    await screen.findByText('3 W – 1 L');
    expect(screen.getByText('Push')).toBeTruthy();
  });

  it('keeps a deleted session deleted after a poll and a restart', async () => {
    const {server, services} = await renderHistory();
    await pressButton('Delete Tuesday evening');
    await pressButton('Delete');
    const saturdayBattles = createResults('W', {
      timestamp: new Date(2027, 0, 9, 14).getTime(),
    });
    replyWithBattles(server, [
      ...saturdayBattles,
      ...fridayBattles,
      ...tuesdayBattles,
    ]);

    await restartOnHistory(services);
    await returnToForeground();

    expect(await screen.findByText('Saturday afternoon')).toBeTruthy();
    expect(screen.queryByText('Tuesday evening')).toBeNull();
  });

  it('returns to the list after deleting the open session', async () => {
    await renderHistory();
    fireEvent.press(await screen.findByText('Tuesday evening'));

    await pressButton('Delete Tuesday evening');
    await pressButton('Delete');

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute().name).toBe('SessionHistory'),
    );
    expect(screen.getByText('1 session on this phone')).toBeTruthy();
  });

  it('keeps each tag’s sessions apart', async () => {
    const {server} = await renderHistory();
    await screen.findByText('Tuesday evening');
    replyWithBattles(server, []);
    const linkPlayer = tag =>
      act(async () => useProfileStore.getState().linkPlayer(tag));

    await linkPlayer('#8QU');
    expect(await screen.findByText('No sessions yet')).toBeTruthy();
    await linkPlayer('#2PP');
    expect(await screen.findByText('Tuesday evening')).toBeTruthy();
  });
});
