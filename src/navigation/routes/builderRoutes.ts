import type {ScreenMap} from '../screenMap';

export type BuilderParamList = {
  MyDecks: undefined;
};

export const builderScreens: ScreenMap<BuilderParamList> = {};
