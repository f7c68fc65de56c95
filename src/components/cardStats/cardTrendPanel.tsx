import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CardDaily, CardDailyList} from '~/api/schema';
import {LineChart} from '~/components/charts/lineChart';
import type {ChartPoint} from '~/components/charts/lineChartLayout';
import {AppText} from '~/components/ui/appText';
import {Panel} from '~/components/ui/panel';
import {QueryView, type QueryState} from '~/components/ui/queryView';
import {Skeleton} from '~/components/ui/skeleton';
import {formatDate, formatPercent} from '~/domain/format';

/** Below this usage, one decimal would give several axis ticks the same label. */
const RARE_USAGE = 0.01;
const CHART_SKELETON_HEIGHT = 220;

interface CardTrendPanelProps {
  query: QueryState<CardDailyList>;
}

export function CardTrendPanel({query}: CardTrendPanelProps): ReactElement {
  const {t} = useTranslation();
  const toPoints = (
    days: CardDaily[],
    figure: 'winRate' | 'usage',
  ): ChartPoint[] =>
    days.map(day => ({
      label: formatDate(day.date),
      value: day[figure],
      detail: t('common.battleCount', {count: day.battles}),
    }));

  return (
    <Panel
      title={t('cards.detail.trendTitle')}
      info={t('cards.detail.trendInfo')}>
      <QueryView
        query={query}
        hasBanner={false}
        skeleton={
          <>
            <Skeleton height={CHART_SKELETON_HEIGHT} />
            <Skeleton height={CHART_SKELETON_HEIGHT} />
          </>
        }>
        {({items, averageWinRate}) => (
          <>
            <AppText variant="label">{t('common.winRate')}</AppText>
            <LineChart
              accessibilityLabel={t('cards.detail.winRateChart')}
              points={toPoints(items, 'winRate')}
              formatValue={formatPercent}
              emptyMessage={t('cards.detail.noTrend')}
              reference={{
                value: averageWinRate,
                label: t('cards.detail.modeAverage'),
              }}
            />
            <AppText variant="label">{t('cards.usage')}</AppText>
            <LineChart
              accessibilityLabel={t('cards.detail.usageChart')}
              points={toPoints(items, 'usage')}
              formatValue={usage =>
                formatPercent(usage, usage < RARE_USAGE ? 2 : 1)
              }
              color="blue"
            />
          </>
        )}
      </QueryView>
    </Panel>
  );
}
