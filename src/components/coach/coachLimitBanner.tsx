import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCoachReports} from '~/api/coachReports';
import {Banner} from '~/components/ui/banner';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {formatUnlockTime} from './coachLabels';

interface CoachLimitBannerProps {
  destination: 'CoachReports' | 'Paywall';
}

/** Says when the next free report unlocks. Renders nothing while one is available. */
export function CoachLimitBanner({
  destination,
}: CoachLimitBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const unlockTime = useCoachReports().data?.nextFreeReportAt;
  if (!unlockTime || Date.parse(unlockTime) <= Date.now()) {
    return null;
  }
  return (
    <Banner
      icon={Clock}
      title={t('coach.limit.title')}
      message={t('coach.limit.unlock', {time: formatUnlockTime(unlockTime)})}
      action={{
        label: t(
          destination === 'Paywall'
            ? 'coach.limit.goPro'
            : 'coach.limit.reports',
        ),
        onPress: () => navigation.navigate(destination, undefined, {pop: true}),
      }}
    />
  );
}
