import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {usePlans} from '~/api/billing';
import {CoachLimitBanner} from '~/components/coach/coachLimitBanner';
import {AppText} from '~/components/ui/appText';
import {Banner} from '~/components/ui/banner';
import {Button} from '~/components/ui/button';
import {OfflineBanner} from '~/components/ui/offlineBanner';
import {Row} from '~/components/ui/row';
import {Screen} from '~/components/ui/screen';
import {TextButton} from '~/components/ui/textButton';
import type {Checkout} from '~/hooks/useCheckout';
import {useIsOnline} from '~/hooks/useIsOnline';
import {useAppNavigation, useRouteParams} from '~/navigation/navigationHooks';
import type {PlanId} from '~/services/billingService';
import {useAccountId} from '~/store/accountStore';
import {AccountBanner} from './accountBanner';
import {AccountHero} from './accountHero';
import {BenefitList} from './benefitList';
import {CheckoutDialog} from './checkoutDialog';
import {PlanPicker, PlanPickerSkeleton} from './planPicker';
import {ProCrest} from './proCrest';

interface ProOfferProps {
  checkout: Checkout;
}

/** The paywall of a user without Pro. */
export function ProOffer({checkout}: ProOfferProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const reason = useRouteParams<'Paywall'>()?.reason;
  const isOnline = useIsOnline();
  const isSignedIn = useAccountId() !== null;
  const {data: plans = [], isFetching, refetch} = usePlans();
  const [selectedId, setSelectedId] = useState<PlanId>();
  const plan = plans.find(({id}) => id === selectedId) ?? plans[0];

  return (
    <Screen
      title={t('account.proName')}
      actionBar={
        <Button
          isFlexible
          label={t(
            `account.paywall.${isSignedIn ? 'subscribe' : 'signUpFirst'}`,
          )}
          isDisabled={!plan || !isOnline}
          isLoading={checkout.isPending}
          onPress={() => plan && checkout.purchase(plan.id)}
        />
      }>
      <AccountHero
        picture={<ProCrest />}
        title={t('account.paywall.heading')}
        message={t('account.paywall.intro')}
      />
      {reason === 'coachLimit' && (
        <CoachLimitBanner destination="CoachReports" />
      )}
      {isOnline ? (
        <AccountBanner />
      ) : (
        <OfflineBanner message={t('account.paywall.offline')} />
      )}
      {plan && (
        <>
          <PlanPicker
            plans={plans}
            selectedId={plan.id}
            onSelect={setSelectedId}
          />
          <AppText variant="caption" isCentered>
            {t(`account.paywall.renewal.${plan.id}`, {
              price: plan.displayPrice,
            })}
          </AppText>
        </>
      )}
      {!plan && isFetching && <PlanPickerSkeleton />}
      {!plan && !isFetching && isOnline && (
        <Banner
          tone="notice"
          title={t('account.paywall.noPlansTitle')}
          message={t('account.paywall.noPlansMessage')}
          action={{label: t('common.retry'), onPress: refetch}}
        />
      )}
      <BenefitList />
      <AppText variant="caption" isCentered>
        {t('account.paywall.terms')}
      </AppText>
      <Row isWrapping style={styles.links}>
        <TextButton
          label={t('account.paywall.restore')}
          isDisabled={checkout.isPending || !isOnline}
          onPress={checkout.restore}
        />
        <TextButton
          label={t('more.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Row>
      <CheckoutDialog checkout={checkout} />
    </Screen>
  );
}

const styles = StyleSheet.create({links: {justifyContent: 'center'}});
