import {fireEvent, screen} from '@testing-library/react-native';
import {buildDeckLink} from '~/domain/deckLink';
import {LOG_BAIT} from '../../dev/fakeServer/sampleDecks';
import {pressButton} from '../../dev/testing/actions';
import {
  BUILDER_ROUTE as route,
  getDraftNames,
  seedDraft,
} from '../../dev/testing/builderHelpers';
import {renderApp} from '../../dev/testing/renderApp';

async function importText(text) {
  await pressButton('Import deck');
  fireEvent.changeText(screen.getByLabelText('Deck link'), text);
  await pressButton('Import');
}

describe('importing a deck', () => {
  it('reads a message from the clipboard and equips forms by slot', async () => {
    const {services} = await renderApp({route});
    services.clipboard.setText(`Try this: ${buildDeckLink(LOG_BAIT)} gg`);

    await pressButton('Import deck');
    await pressButton('Paste');

    expect(await screen.findByLabelText('Slot 2, Knight · Hero')).toBeTruthy();
  });

  it.each([
    [`deck=${'26000009;'.repeat(8)}`, /repeats a card/],
    [`deck=${'n/a;'.repeat(8)}`, /doesn’t list real cards/],
  ])('explains a link with %s and keeps the draft', async (query, message) => {
    seedDraft('Miner');
    await renderApp({route});

    await importText(`https://link.clashroyale.com/deck/en?${query}`);

    expect(screen.getByText(message)).toBeTruthy();
    expect(getDraftNames()[0]).toBe('Miner');
  });

  it('offers to restore the draft that it replaced', async () => {
    seedDraft('Miner');
    await renderApp({route});

    await importText(buildDeckLink(LOG_BAIT));
    expect(getDraftNames()[0]).toBe('Goblin Barrel');
    await pressButton('Undo');

    expect(getDraftNames().filter(Boolean)).toEqual(['Miner']);
  });

  it('takes the linked player’s current deck and tower troop', async () => {
    await renderApp({route, playerTag: '#2PP'});

    await pressButton('Import deck');
    await pressButton('Use this deck');

    expect(getDraftNames()[3]).toBe('Hog Rider');
    expect(screen.getByLabelText('Tower troop: Dagger Duchess')).toBeTruthy();
  });
});
