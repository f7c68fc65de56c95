import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {account} from './en/account';
import {advisor} from './en/advisor';
import {builder} from './en/builder';
import {cards} from './en/cards';
import {coach} from './en/coach';
import {common} from './en/common';
import {decks} from './en/decks';
import {errors} from './en/errors';
import {more} from './en/more';
import {onboarding} from './en/onboarding';
import {players} from './en/players';
import {session} from './en/session';
import {stats} from './en/stats';
import {storage} from './en/storage';
import {trainer} from './en/trainer';
import {war} from './en/war';
import {warDecks} from './en/warDecks';

const english = {
  account,
  advisor,
  builder,
  cards,
  coach,
  common,
  decks,
  errors,
  more,
  onboarding,
  players,
  session,
  stats,
  storage,
  trainer,
  war,
  warDecks,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof english};
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: english}},
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as <<Name>>.
  interpolation: {escapeValue: false},
});
