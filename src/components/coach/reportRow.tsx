import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CoachReportSummary} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {formatDateTime, joinDetails} from '~/domain/format';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {colors, spacing} from '~/theme';
import {getReportName} from './coachLabels';
import {FindingPicture} from './findingPicture';
import {ReportActions} from './reportActions';

const MAX_NAMED_MATCHUPS = 2;

interface ReportRowProps {
  report: CoachReportSummary;
}

export function ReportRow({report}: ReportRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const names = report.lossesTo.slice(0, MAX_NAMED_MATCHUPS).join(', ');
  return (
    <Panel isFlush testID="report-row">
      <ListRow
        title={getReportName(report)}
        subtitle={joinDetails(
          report.playerName,
          t('common.battleCount', {count: report.battleCount}),
          formatDateTime(report.createdAt),
        )}
        leading={
          <FindingPicture cardId={report.keyCardId} icon={GraduationCap} />
        }
        onPress={() =>
          navigation.navigate('CoachReport', {reportId: report.id})
        }
      />
      <View style={styles.plan}>
        {report.nextPlan.map((text, index) => (
          <Row key={text} style={styles.step}>
            <AppText variant="label" color="gold">
              {index + 1}
            </AppText>
            <AppText style={styles.flexible}>{text}</AppText>
          </Row>
        ))}
      </View>
      <Row style={styles.footer}>
        <AppText variant="caption" style={styles.flexible}>
          {names
            ? t('coach.list.losesTo', {names})
            : t('coach.list.noWeakness')}
        </AppText>
        {/* The key closes an open dialog when the list recycles the row. */}
        <ReportActions key={report.id} report={report} variant="plain" />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  plan: {gap: 2, paddingHorizontal: spacing.md, paddingBottom: spacing.md},
  step: {alignItems: 'baseline'},
  flexible: {flex: 1},
  footer: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: colors.panelStripe,
  },
});
