import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Entitlement} from '~/api/schema';
import {Button} from '~/components/ui/button';
import {Panel} from '~/components/ui/panel';
import {Screen} from '~/components/ui/screen';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {AccountHero} from './accountHero';
import {BenefitList} from './benefitList';
import {ManageSubscriptionRow} from './manageSubscriptionRow';
import {ProCrest} from './proCrest';
import {SubscriptionRow} from './subscriptionRow';

interface ProMembershipProps {
  store: Entitlement['store'];
}

/** The paywall of a user who already has Pro. */
export function ProMembership({store}: ProMembershipProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('account.proName')}
      actionBar={
        <Button
          isFlexible
          label={t('common.done')}
          onPress={navigation.goBack}
        />
      }>
      <AccountHero
        picture={<ProCrest />}
        title={t('account.paywall.activeHeading')}
        message={t('account.paywall.activeIntro')}
      />
      <Panel isFlush>
        <SubscriptionRow />
        <ManageSubscriptionRow index={1} store={store} />
      </Panel>
      <BenefitList />
    </Screen>
  );
}
