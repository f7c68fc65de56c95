import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WarStanding} from '~/api/schema';
import {formatCount, joinDetails, MISSING_FIGURE} from '~/domain/format';
import {AppText} from '../ui/appText';
import {Badge, RankBadge} from '../ui/badge';
import {ProgressBar} from '../ui/progressBar';
import {Row} from '../ui/row';
import {FigureColumn} from './figureColumn';

interface StandingRowProps {
  standing: WarStanding;
  /** The `fame` that fills the bar. */
  maxFame: number;
  isOwnClan: boolean;
  isColosseum: boolean;
}

export function StandingRow({
  standing,
  maxFame,
  isOwnClan,
  isColosseum,
}: StandingRowProps): ReactElement {
  const {t} = useTranslation();
  const color = isOwnClan ? 'gold' : 'text';
  const projection =
    standing.projectedMedals === null
      ? MISSING_FIGURE
      : formatCount(standing.projectedMedals);
  const decksLeft = t('war.standings.decksLeft', {
    count: standing.decksLeftToday,
  });
  const description = joinDetails(
    t('war.standings.rank', {rank: standing.rank}),
    standing.name,
    !isColosseum && t('war.share.boat', {count: standing.fame}),
    standing.hasFinished
      ? t('war.standings.finished')
      : joinDetails(
          t('war.member.medals', {count: standing.medals}),
          `${t('war.standings.projected')} ${projection}`,
          t('war.share.decksLeft', {count: standing.decksLeftToday}),
        ),
  );

  return (
    <Row accessible aria-label={description} testID="standingRow">
      <RankBadge rank={standing.rank} isHighlighted={isOwnClan} />
      <View style={styles.fill}>
        <AppText variant="label" color={color} numberOfLines={1}>
          {standing.name}
        </AppText>
        <Row gap="xs" style={styles.progress}>
          {!isColosseum && (
            <AppText variant="caption" color={color} style={styles.fame}>
              {formatCount(standing.fame)}
            </AppText>
          )}
          <ProgressBar
            progress={standing.fame / maxFame}
            color={isOwnClan ? 'gold' : 'blue'}
            height={9}
            style={styles.fill}
          />
        </Row>
      </View>
      {standing.hasFinished ? (
        <FigureColumn span={2}>
          <Badge tone="win" icon={Flag} label={t('war.standings.finished')} />
        </FigureColumn>
      ) : (
        <>
          <FigureColumn
            caption={t(
              isColosseum
                ? 'war.standings.decksUsedToday'
                : 'war.standings.decksUsed',
              {count: standing.decksUsedToday},
            )}>
            <AppText variant="label" color={color}>
              {formatCount(standing.medals)}
            </AppText>
          </FigureColumn>
          <FigureColumn caption={decksLeft}>
            <AppText variant="label" color={color}>
              {projection}
            </AppText>
          </FigureColumn>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  progress: {minHeight: 16},
  fame: {minWidth: 40},
});
