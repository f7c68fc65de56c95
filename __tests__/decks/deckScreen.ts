import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {queryClient} from '~/api/queryClient';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {SAMPLE_DECK_LIST} from '../../dev/fakeServer/metaRoutes';

export async function waitForRequests() {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

export function selectSegment(name) {
  fireEvent.press(screen.getByRole('radio', {name}));
}

/** The rows in rank order. FlashList positions recycled cells without reordering them. */
export function getRows() {
  return screen
    .queryAllByTestId('deckRow')
    .map(row => within(row))
    .sort((first, second) => getRank(first) - getRank(second));
}

function getRank(row) {
  return Number(row.getAllByText(/^\d+$/)[0].props.children);
}

export function getRowNames() {
  return getRows().map(row => row.getByTestId('deckName').props.children);
}

export function createServerWithList(changes) {
  const server = createFakeServer();
  server.reply('get', '/meta/decks', () => ({...SAMPLE_DECK_LIST, ...changes}));
  return server;
}
