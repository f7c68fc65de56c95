import type {ScreenMap} from '../screenMap';

export type WarParamList = {
  ClanWar: undefined;
};

export const warScreens: ScreenMap<WarParamList> = {};
