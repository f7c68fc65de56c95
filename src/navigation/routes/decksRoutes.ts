import type {TrophyBand} from '~/api/schema';
import type {Deck, MetaMode} from '~/domain/deck';
import {DeckDetailScreen} from '~/screens/deckDetail';
import {LinkTagScreen} from '~/screens/linkTag';
import type {ScreenMap} from '../screenMap';

export type DecksParamList = {
  LinkTag: undefined;
  /** `trophyBand` is the band of the list from which the deck was opened. */
  DeckDetail: {deck: Deck; mode?: MetaMode; trophyBand?: TrophyBand | null};
};

export const decksScreens: ScreenMap<DecksParamList> = {
  LinkTag: LinkTagScreen,
  DeckDetail: DeckDetailScreen,
};
