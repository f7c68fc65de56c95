import type {ScreenMap} from '../screenMap';

export type SessionParamList = {
  SessionHistory: undefined;
  BattleDetail: {playerTag: string; battleId: string};
};

export const sessionScreens: ScreenMap<SessionParamList> = {};
