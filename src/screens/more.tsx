import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccountBanner} from '~/components/account/accountBanner';
import {SubscriptionRow} from '~/components/account/subscriptionRow';
import {CoachingList} from '~/components/more/coachingList';
import {FeatureGrid} from '~/components/more/featureGrid';
import {LinkedPlayerCard} from '~/components/more/linkedPlayerCard';
import {ProPromo} from '~/components/more/proPromo';
import {Button} from '~/components/ui/button';
import {Panel} from '~/components/ui/panel';
import {Screen} from '~/components/ui/screen';
import {useIsPro} from '~/hooks/useIsPro';
import {useAppNavigation} from '~/navigation/navigationHooks';

export function MoreScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isPro = useIsPro();

  return (
    <Screen
      title={t('more.title')}
      headerRight={
        <Button
          size="small"
          variant="blue"
          icon={Settings}
          label={t('more.settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <AccountBanner />
      <LinkedPlayerCard />
      <FeatureGrid />
      <CoachingList />
      {isPro ? (
        <Panel isFlush>
          <SubscriptionRow onPress={() => navigation.navigate('Paywall')} />
        </Panel>
      ) : (
        <ProPromo />
      )}
    </Screen>
  );
}
