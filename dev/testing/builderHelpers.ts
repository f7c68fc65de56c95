import {bundledCatalog} from '~/assets/bundledCatalog';
import {createDraft} from '~/domain/deckDraft';
import {useBuilderStore} from '~/store/builderStore';
import {createSampleDeck} from '../fakeServer/sampleDecks';

export const BUILDER_ROUTE = ['Tabs', {screen: 'Builder'}];

/** `names` is a comma-separated list. Call before rendering the app. */
export function seedDraft(names) {
  useBuilderStore.setState({draft: createDraft(createSampleDeck(names))});
}

/** One entry per slot; null for an empty one. */
export function getDraftNames() {
  return useBuilderStore
    .getState()
    .draft.slots.map(card => card && bundledCatalog.getCard(card.cardId).name);
}
