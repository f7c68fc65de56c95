import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCoachReport} from '~/api/coachReports';
import {getReportName} from '~/components/coach/coachLabels';
import {ReportActions} from '~/components/coach/reportActions';
import {ReportBody} from '~/components/coach/reportBody';
import {QueryView} from '~/components/ui/queryView';
import {Screen} from '~/components/ui/screen';
import {SkeletonPanels} from '~/components/ui/skeleton';
import {useAppNavigation, useRouteParams} from '~/navigation/navigationHooks';

const SKELETON_HEIGHTS = [124, 330, 260];

export function CoachReportScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {reportId} = useRouteParams<'CoachReport'>();
  const query = useCoachReport(reportId);
  const report = query.data;

  return (
    <Screen
      title={t('coach.title')}
      subtitle={report && getReportName(report)}
      headerRight={
        report && (
          <ReportActions
            report={report}
            variant="blue"
            onDeleted={navigation.goBack}
          />
        )
      }>
      <QueryView
        query={query}
        skeleton={<SkeletonPanels heights={SKELETON_HEIGHTS} />}>
        {loadedReport => <ReportBody report={loadedReport} />}
      </QueryView>
    </Screen>
  );
}
