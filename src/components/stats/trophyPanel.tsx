import {isSameDay} from 'date-fns/isSameDay';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatCount,
  formatDate,
  formatSigned,
  formatTime,
} from '~/domain/format';
import {
  MAX_TROPHY_BATTLES,
  type TrophyHistory,
  type TrophyMode,
  type TrophyPoint,
} from '~/domain/trophyHistory';
import {i18n} from '~/i18n/i18n';
import {TrophyChange} from '../battles/trophyChange';
import {LineChart} from '../charts/lineChart';
import type {ChartPoint} from '../charts/lineChartLayout';
import {Chip, ChipRow} from '../ui/chip';
import {Panel} from '../ui/panel';

interface TrophyPanelProps {
  histories: TrophyHistory[];
}

export function TrophyPanel({
  histories,
}: TrophyPanelProps): ReactElement | null {
  const {t} = useTranslation();
  const [selectedMode, setSelectedMode] = useState<TrophyMode | null>(null);
  const history =
    histories.find(({mode}) => mode === selectedMode) ?? histories[0];
  if (!history) {
    return null;
  }
  return (
    <Panel
      title={t(`stats.trophies.titles.${history.mode}`)}
      info={t('stats.trophies.info', {count: MAX_TROPHY_BATTLES})}
      caption={t('common.battleCount', {count: history.points.length - 1})}
      action={<TrophyChange change={history.netChange} />}>
      {histories.length > 1 && (
        <ChipRow>
          {histories.map(({mode}) => (
            <Chip
              key={mode}
              label={t(`session.battle.modes.${mode}`)}
              isSelected={mode === history.mode}
              onPress={() => setSelectedMode(mode)}
            />
          ))}
        </ChipRow>
      )}
      <LineChart
        key={history.mode}
        points={buildChartPoints(history.points)}
        formatValue={formatCount}
        accessibilityLabel={t('stats.trophies.chart')}
      />
    </Panel>
  );
}

function buildChartPoints(points: TrophyPoint[]): ChartPoint[] {
  const isToday = points.every(({battle}) =>
    isSameDay(battle.time, Date.now()),
  );
  return points.map(({trophies, battle, isStart}) => ({
    label: isToday ? formatTime(battle.time) : formatDate(battle.time),
    value: trophies,
    detail: isStart
      ? i18n.t('stats.trophies.start')
      : i18n.t('stats.trophies.afterBattle', {
          change: formatSigned(battle.trophyChange ?? 0, 0),
          name: battle.oppName,
        }),
  }));
}
