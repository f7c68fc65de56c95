import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useAccountSync} from '~/hooks/useAccountSync';
import {useTiltAlerts} from '~/hooks/useTiltAlerts';
import {OnboardingScreen} from '~/screens/onboarding';
import {useProfileStore} from '~/store/profileStore';
import type {RootStackParamList} from './paramLists';
import {accountScreens} from './routes/accountRoutes';
import {advisorScreens} from './routes/advisorRoutes';
import {builderScreens} from './routes/builderRoutes';
import {cardsScreens} from './routes/cardsRoutes';
import {coachScreens} from './routes/coachRoutes';
import {decksScreens} from './routes/decksRoutes';
import {playersScreens} from './routes/playersRoutes';
import {sessionScreens} from './routes/sessionRoutes';
import {trainerScreens} from './routes/trainerRoutes';
import {warScreens} from './routes/warRoutes';
import {warDecksScreens} from './routes/warDecksRoutes';
import {TabNavigator} from './tabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// By default, iOS 26 goes back on a swipe from anywhere, which includes a drag on a chart.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

const stackScreens = {
  ...accountScreens,
  ...advisorScreens,
  ...builderScreens,
  ...cardsScreens,
  ...coachScreens,
  ...decksScreens,
  ...playersScreens,
  ...sessionScreens,
  ...trainerScreens,
  ...warScreens,
  ...warDecksScreens,
};

export function RootNavigator(): ReactElement {
  const hasFinishedOnboarding = useProfileStore(
    state => state.hasFinishedOnboarding,
  );
  useAccountSync();
  useTiltAlerts();

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {hasFinishedOnboarding ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {Object.entries(stackScreens).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name as keyof typeof stackScreens}
              component={component}
            />
          ))}
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
