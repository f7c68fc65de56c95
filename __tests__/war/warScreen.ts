import {screen, within} from '@testing-library/react-native';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {FAKE_PLAYER_TAGS} from '../../dev/fakeServer/playersRoutes';
import {renderApp} from '../../dev/testing/renderApp';

export const WAR_OPTIONS = {
  playerTag: FAKE_PLAYER_TAGS.member,
  route: ['ClanWar'],
};

export function openWar({
  status = null,
  server = createFakeServer(),
  ...options
} = {}) {
  if (status) {
    server.reply('get', '/clans/{tag}/war', () => status);
  }
  return renderApp({...WAR_OPTIONS, server, ...options});
}

/** The names in the rows with `testID`, from top to bottom. */
export async function findRowNames(testID) {
  const rows = await screen.findAllByTestId(testID);
  return rows.map(
    row =>
      within(row)
        .getAllByLabelText(/ · /)[0]
        .props.accessibilityLabel.split(' · ')[0],
  );
}
