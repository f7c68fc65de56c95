import {CoachBattlesScreen} from '~/screens/coachBattles';
import {CoachReportScreen} from '~/screens/coachReport';
import {CoachReportsScreen} from '~/screens/coachReports';
import type {ScreenMap} from '../screenMap';

export type CoachParamList = {
  CoachReports: undefined;
  CoachReport: {reportId: string};
  /** The battles behind one claim. `battleCount` exceeds the ids when only the newest are cited. */
  CoachBattles: {title: string; battleIds: string[]; battleCount?: number};
};

export const coachScreens: ScreenMap<CoachParamList> = {
  CoachReports: CoachReportsScreen,
  CoachReport: CoachReportScreen,
  CoachBattles: CoachBattlesScreen,
};
