import {BattleDetailScreen} from '~/screens/battleDetail';
import {SessionDetailScreen} from '~/screens/sessionDetail';
import {SessionHistoryScreen} from '~/screens/sessionHistory';
import type {ScreenMap} from '../screenMap';

export type SessionParamList = {
  SessionHistory: undefined;
  /** Shows the session that contains the battle. */
  SessionDetail: {battleId: string};
  BattleDetail: {playerTag: string; battleId: string};
};

export const sessionScreens: ScreenMap<SessionParamList> = {
  SessionHistory: SessionHistoryScreen,
  SessionDetail: SessionDetailScreen,
  BattleDetail: BattleDetailScreen,
};
