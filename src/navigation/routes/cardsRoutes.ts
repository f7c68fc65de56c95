import type {MetaMode} from '~/domain/deck';
import {ArchetypeMapScreen} from '~/screens/archetypeMap';
import {CardDetailScreen} from '~/screens/cardDetail';
import {CardsScreen} from '~/screens/cards';
import type {ScreenMap} from '../screenMap';

export type CardsParamList = {
  ArchetypeMap: {mode: MetaMode};
  Cards: undefined;
  CardDetail: {cardId: number; mode?: MetaMode};
};

export const cardsScreens: ScreenMap<CardsParamList> = {
  ArchetypeMap: ArchetypeMapScreen,
  Cards: CardsScreen,
  CardDetail: CardDetailScreen,
};
