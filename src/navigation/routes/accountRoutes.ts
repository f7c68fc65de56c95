import type {ScreenMap} from '../screenMap';

export type AccountParamList = {
  Settings: undefined;
  SignIn: undefined;
  Paywall: undefined;
};

export const accountScreens: ScreenMap<AccountParamList> = {};
