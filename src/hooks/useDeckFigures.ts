import {useMetaDecks} from '~/api/metaDecks';
import type {MetaDeckDetail} from '~/api/schema';
import type {MetaMode} from '~/domain/deck';

export type DeckFigures = Pick<
  MetaDeckDetail,
  | 'name'
  | 'record'
  | 'usage'
  | 'winRateChange'
  | 'averageWinRate'
  | 'isThinData'
>;

/** A deck's headline figures. The cached list supplies them until `detail` loads, and offline. */
export function useDeckFigures(
  deckKey: string,
  mode: MetaMode,
  detail: MetaDeckDetail | undefined,
): DeckFigures | undefined {
  const list = useMetaDecks(mode).data;
  const listedDeck = list?.items.find(item => item.deckKey === deckKey);
  if (detail || !list || !listedDeck) {
    return detail;
  }
  return {
    ...listedDeck,
    record: listedDeck,
    averageWinRate: list.averageWinRate,
    isThinData: false,
  };
}
