import type {MetaMode} from '~/domain/deck';
import type {ScreenMap} from '../screenMap';

export type CardsParamList = {
  ArchetypeMap: {mode: MetaMode};
  Cards: undefined;
  CardDetail: {cardId: number};
};

export const cardsScreens: ScreenMap<CardsParamList> = {};
