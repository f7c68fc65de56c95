import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CoachFindings} from '~/api/schema';
import {Panel} from '~/components/ui/panel';
import {StatRow, StatTile} from '~/components/ui/statTile';
import {formatPercent} from '~/domain/format';
import {getWinRateColor} from '~/theme';
import {countBattles, getWinRate} from './coachLabels';

type OverviewPanelProps = Pick<CoachFindings, 'overall' | 'lastSession'>;

export function OverviewPanel({
  overall,
  lastSession,
}: OverviewPanelProps): ReactElement {
  const {t} = useTranslation();
  const winRate = getWinRate(overall);
  return (
    <Panel
      title={t('coach.overview.title')}
      info={t('coach.overview.info')}
      caption={t('common.battleCount', {count: countBattles(overall)})}>
      <StatRow>
        <StatTile
          value={formatPercent(winRate, 0)}
          label={t('common.winRate')}
          color={getWinRateColor(winRate, overall.expectedWinRate)}
        />
        <StatTile
          value={formatPercent(overall.expectedWinRate, 0)}
          label={t('coach.overview.averagePlayer')}
        />
        <StatTile
          value={t('coach.record', {
            wins: lastSession.wins,
            losses: lastSession.losses,
          })}
          label={t('coach.overview.lastSession')}
        />
      </StatRow>
    </Panel>
  );
}
