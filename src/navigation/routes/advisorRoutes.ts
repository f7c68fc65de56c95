import type {ScreenMap} from '../screenMap';

export type AdvisorParamList = {
  UpgradeAdvisor: undefined;
};

export const advisorScreens: ScreenMap<AdvisorParamList> = {};
