import {WarDeckBuilderScreen} from '~/screens/warDeckBuilder';
import type {ScreenMap} from '../screenMap';

export type WarDecksParamList = {
  WarDeckBuilder: undefined;
};

export const warDecksScreens: ScreenMap<WarDecksParamList> = {
  WarDeckBuilder: WarDeckBuilderScreen,
};
