import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '~/components/ui/emptyState';
import {NoTagState} from '~/components/ui/noTagState';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useLinkedTag} from '~/store/profileStore';

interface EmptyReportListProps {
  /** With a session, the screen's action bar already offers a report. */
  hasSession: boolean;
}

export function EmptyReportList({
  hasSession,
}: EmptyReportListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (useLinkedTag() === null) {
    return <NoTagState message={t('coach.list.noTag')} />;
  }
  const openSessionAction = {
    label: t('coach.list.openSession'),
    onPress: () => navigation.popTo('Tabs', {screen: 'Session'}),
  };
  return (
    <EmptyState
      icon={GraduationCap}
      title={t('coach.list.emptyTitle')}
      message={t(hasSession ? 'coach.list.emptyBody' : 'coach.list.noBattles')}
      action={hasSession ? undefined : openSessionAction}
    />
  );
}
