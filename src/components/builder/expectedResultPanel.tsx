import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {MetaDeckDetail} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {StatRow, StatTile} from '~/components/ui/statTile';
import {formatCompactCount, formatPercent} from '~/domain/format';
import {colors, getWinRateColor} from '~/theme';

interface ExpectedResultPanelProps {
  detail: MetaDeckDetail;
  hasProblems: boolean;
}

export function ExpectedResultPanel({
  detail,
  hasProblems,
}: ExpectedResultPanelProps): ReactElement {
  const {t} = useTranslation();
  const {expectedWinRate, averageWinRate, record} = detail;

  return (
    <Panel
      title={detail.name}
      info={t('builder.outlook.info', {average: formatPercent(averageWinRate)})}
      action={
        detail.isThinData && (
          <Badge tone="warning" label={t('common.lowData')} />
        )
      }>
      <StatRow>
        <StatTile
          value={formatPercent(expectedWinRate)}
          label={t('builder.outlook.expected')}
          color={getWinRateColor(expectedWinRate, averageWinRate)}
        />
        <StatTile
          value={formatCompactCount(record?.battles ?? 0)}
          label={t('builder.outlook.battles')}
        />
        <StatTile
          value={detail.cycleCost}
          label={t('builder.outlook.cycle')}
          color="elixir"
        />
      </StatRow>
      {record === null && (
        <AppText variant="caption">{t('builder.outlook.neverPlayed')}</AppText>
      )}
      {!hasProblems && (
        <Row gap="xs">
          <CircleCheck size={16} color={colors.win} strokeWidth={2.6} />
          <AppText variant="caption" style={styles.checkText}>
            {t('builder.check.passed')}
          </AppText>
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  checkText: {flex: 1},
});
