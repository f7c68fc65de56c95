import {CreditsScreen} from '~/screens/credits';
import {MethodsScreen} from '~/screens/methods';
import {PaywallScreen} from '~/screens/paywall';
import {PrivacyScreen} from '~/screens/privacy';
import {ResetPasswordScreen} from '~/screens/resetPassword';
import {SettingsScreen} from '~/screens/settings';
import {SignInScreen} from '~/screens/signIn';
import type {ScreenMap} from '../screenMap';

export type AccountParamList = {
  Settings: undefined;
  Methods: undefined;
  Privacy: undefined;
  Credits: undefined;
  SignIn: {hasSessionEnded?: boolean; mode?: 'signIn' | 'signUp'} | undefined;
  ResetPassword: {email: string};
  Paywall: {reason: 'coachLimit'} | undefined;
};

export const accountScreens: ScreenMap<AccountParamList> = {
  Settings: SettingsScreen,
  Methods: MethodsScreen,
  Privacy: PrivacyScreen,
  Credits: CreditsScreen,
  SignIn: SignInScreen,
  ResetPassword: ResetPasswordScreen,
  Paywall: PaywallScreen,
};
