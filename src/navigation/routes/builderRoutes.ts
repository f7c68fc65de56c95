import {MyCollectionScreen} from '~/screens/myCollection';
import {MyDecksScreen} from '~/screens/myDecks';
import type {ScreenMap} from '../screenMap';

export type BuilderParamList = {
  MyDecks: undefined;
  MyCollection: undefined;
};

export const builderScreens: ScreenMap<BuilderParamList> = {
  MyDecks: MyDecksScreen,
  MyCollection: MyCollectionScreen,
};
