import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {WarDay, WarStatus} from '~/api/schema';
import {formatTimeLeft, formatWarDay} from '~/domain/war/labels';
import {useNow} from '~/hooks/useNow';
import {spacing} from '~/theme';
import {AppText} from '../ui/appText';
import {Badge} from '../ui/badge';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';
import {FigureColumn} from './figureColumn';
import {StandingRow} from './standingRow';

const FINISH_LINE = 10_000;

interface StandingsPanelProps {
  status: WarStatus;
  day: WarDay;
}

export function StandingsPanel({
  status,
  day,
}: StandingsPanelProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Panel
      title={formatWarDay(status.phase, day)}
      caption={formatTimeLeft(day, useNow())}
      info={t('war.standings.info')}
      style={styles.panel}>
      {status.phase === 'training' ? (
        <RivalList status={status} />
      ) : (
        <StandingsTable status={status} />
      )}
    </Panel>
  );
}

interface StatusProps {
  status: WarStatus;
}

/** Every score is still zero on a training day, so there is no ranking. */
function RivalList({status}: StatusProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <AppText variant="caption">{t('war.standings.lineup')}</AppText>
      <Row isWrapping gap="xs">
        {status.standings.map(({clanTag, name}) => (
          <Badge
            key={clanTag}
            label={name}
            tone={clanTag === status.clanTag ? 'gold' : 'neutral'}
          />
        ))}
      </Row>
    </>
  );
}

function StandingsTable({status}: StatusProps): ReactElement {
  const {t} = useTranslation();
  const isColosseum = status.phase === 'colosseum';
  const maxFame = isColosseum
    ? Math.max(1, ...status.standings.map(({fame}) => fame))
    : FINISH_LINE;
  return (
    <>
      <Row aria-hidden style={styles.columnTitles}>
        <AppText variant="caption" style={styles.fill}>
          {t(isColosseum ? 'war.standings.week' : 'war.standings.boat')}
        </AppText>
        <FigureColumn
          caption={t(
            isColosseum ? 'war.standings.medals' : 'war.standings.medalsToday',
          )}
        />
        <FigureColumn caption={t('war.standings.projected')} />
      </Row>
      {status.standings.map(standing => (
        <StandingRow
          key={standing.clanTag}
          standing={standing}
          maxFame={maxFame}
          isOwnClan={standing.clanTag === status.clanTag}
          isColosseum={isColosseum}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 6},
  columnTitles: {marginBottom: -spacing.xs / 2},
  fill: {flex: 1},
});
