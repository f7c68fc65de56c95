import {UpgradeAdvisorScreen} from '~/screens/upgradeAdvisor';
import type {ScreenMap} from '../screenMap';

export type AdvisorParamList = {
  UpgradeAdvisor: undefined;
};

export const advisorScreens: ScreenMap<AdvisorParamList> = {
  UpgradeAdvisor: UpgradeAdvisorScreen,
};
