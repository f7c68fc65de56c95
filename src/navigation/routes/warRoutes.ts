import {ClanWarScreen} from '~/screens/clanWar';
import type {ScreenMap} from '../screenMap';

export type WarSegment = 'today' | 'warDecks' | 'efficiency';

export type WarParamList = {
  ClanWar: {segment?: WarSegment} | undefined;
};

export const warScreens: ScreenMap<WarParamList> = {ClanWar: ClanWarScreen};
