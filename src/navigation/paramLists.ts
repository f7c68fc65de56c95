import type {NavigatorScreenParams} from '@react-navigation/native';
import type {AccountParamList} from './routes/accountRoutes';
import type {AdvisorParamList} from './routes/advisorRoutes';
import type {BuilderParamList} from './routes/builderRoutes';
import type {CardsParamList} from './routes/cardsRoutes';
import type {CoachParamList} from './routes/coachRoutes';
import type {DecksParamList} from './routes/decksRoutes';
import type {PlayersParamList} from './routes/playersRoutes';
import type {SessionParamList} from './routes/sessionRoutes';
import type {TrainerParamList} from './routes/trainerRoutes';
import type {WarParamList} from './routes/warRoutes';
import type {WarDecksParamList} from './routes/warDecksRoutes';

export type TabParamList = {
  Decks: undefined;
  Builder: undefined;
  Session: undefined;
  Stats: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AdvisorParamList &
  BuilderParamList &
  CardsParamList &
  CoachParamList &
  DecksParamList &
  PlayersParamList &
  SessionParamList &
  TrainerParamList &
  WarParamList &
  WarDecksParamList;
