import type {Deck, MetaMode} from '~/domain/deck';
import type {ScreenMap} from '../screenMap';

export type DecksParamList = {
  LinkTag: undefined;
  DeckDetail: {deck: Deck; mode?: MetaMode};
};

export const decksScreens: ScreenMap<DecksParamList> = {};
