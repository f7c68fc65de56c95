import type {ScreenMap} from '../screenMap';

export type PlayersParamList = {
  PlayerLookup: undefined;
  PlayerProfile: {playerTag: string};
};

export const playersScreens: ScreenMap<PlayersParamList> = {};
