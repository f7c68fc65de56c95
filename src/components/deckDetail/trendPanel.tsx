import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MetaDeckDetail} from '~/api/schema';
import {formatDate, formatPercent} from '~/domain/format';
import {LineChart} from '../charts/lineChart';
import {AppText} from '../ui/appText';
import {Panel} from '../ui/panel';

interface TrendPanelProps {
  detail: MetaDeckDetail;
}

export function TrendPanel({
  detail: {trend, averageWinRate},
}: TrendPanelProps): ReactElement {
  const {t} = useTranslation();
  const title = t('decks.detail.trend.title');
  return (
    <Panel title={title} info={t('decks.detail.trend.info')}>
      {trend.some(day => day.winRate !== null) ? (
        <LineChart
          accessibilityLabel={title}
          points={trend.map(day => ({
            label: formatDate(day.date),
            value: day.winRate,
            detail: t('common.battleCount', {count: day.battles}),
          }))}
          formatValue={formatPercent}
          reference={{
            value: averageWinRate,
            label: t('decks.detail.trend.average'),
          }}
        />
      ) : (
        <AppText color="textSecondary">{t('decks.detail.trend.empty')}</AppText>
      )}
    </Panel>
  );
}
