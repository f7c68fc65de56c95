import type {ScreenMap} from '../screenMap';

export type CoachParamList = {
  CoachReports: undefined;
};

export const coachScreens: ScreenMap<CoachParamList> = {};
