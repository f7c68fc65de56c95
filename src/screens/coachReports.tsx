import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCoachReports} from '~/api/coachReports';
import {CoachButton} from '~/components/coach/coachButton';
import {CoachLimitBanner} from '~/components/coach/coachLimitBanner';
import {EmptyReportList} from '~/components/coach/emptyReportList';
import {ReportRow} from '~/components/coach/reportRow';
import {Screen} from '~/components/ui/screen';
import {ScreenList} from '~/components/ui/screenList';
import {useIsPro} from '~/hooks/useIsPro';
import {useLatestSession} from '~/hooks/useLinkedBattles';

export function CoachReportsScreen(): ReactElement {
  const {t} = useTranslation();
  const query = useCoachReports();
  const session = useLatestSession();
  const isPro = useIsPro();
  return (
    <Screen
      isScrollable={false}
      title={t('coach.list.title')}
      actionBar={session && <CoachButton isFlexible session={session} />}>
      <ScreenList
        query={query}
        data={query.data?.items}
        keyExtractor={report => report.id}
        renderItem={({item}) => <ReportRow report={item} />}
        header={
          !isPro && query.data && <CoachLimitBanner destination="Paywall" />
        }
        empty={<EmptyReportList hasSession={session !== undefined} />}
      />
    </Screen>
  );
}
