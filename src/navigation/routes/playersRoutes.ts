import {PlayerLookupScreen} from '~/screens/playerLookup';
import {PlayerProfileScreen} from '~/screens/playerProfile';
import type {ScreenMap} from '../screenMap';

export type PlayersParamList = {
  PlayerLookup: undefined;
  PlayerProfile: {playerTag: string};
};

export const playersScreens: ScreenMap<PlayersParamList> = {
  PlayerLookup: PlayerLookupScreen,
  PlayerProfile: PlayerProfileScreen,
};
