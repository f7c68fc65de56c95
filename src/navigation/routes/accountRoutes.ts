import type {ScreenMap} from '../screenMap';

export type AccountParamList = {
  Settings: undefined;
  SignIn: {hasSessionEnded?: boolean; mode?: 'signIn' | 'signUp'} | undefined;
  Paywall: undefined;
};

export const accountScreens: ScreenMap<AccountParamList> = {};
