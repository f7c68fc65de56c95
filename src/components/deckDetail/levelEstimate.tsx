import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLevelEstimate} from '~/api/metaDecks';
import type {MetaDeckDetail} from '~/api/schema';
import {formatDecimal, formatPercent, formatSigned} from '~/domain/format';
import {getErrorMessage} from '~/i18n/getErrorMessage';
import {getWinRateColor} from '~/theme';
import {AppText} from '../ui/appText';
import {Row} from '../ui/row';
import {Skeleton, SkeletonGroup} from '../ui/skeleton';

/** From this distance between the shrunk and the observed win rate, the shrunk one is named. */
const MIN_NOTED_ADJUSTMENT = 0.01;

interface LevelEstimateProps {
  detail: MetaDeckDetail;
  meanLevel: number;
  trophies: number;
}

/** The win rate to expect from a deck at the player's card levels. */
export function LevelEstimate({
  detail,
  meanLevel,
  trophies,
}: LevelEstimateProps): ReactElement {
  const {t} = useTranslation();
  const {data: estimate, error} = useLevelEstimate(
    detail.deckKey,
    detail.mode,
    {
      meanLevel,
      trophies,
    },
  );
  if (!estimate) {
    return error ? (
      <AppText color="textSecondary">{getErrorMessage(error)}</AppText>
    ) : (
      <SkeletonGroup>
        <Skeleton height={36} />
      </SkeletonGroup>
    );
  }
  const level = formatDecimal(meanLevel);
  const isBaseAdjusted =
    Math.abs(estimate.baseWinRate - (detail.record?.winRate ?? 0)) >=
    MIN_NOTED_ADJUSTMENT;
  return (
    <Row accessible gap="md">
      <AppText
        variant="figureLarge"
        color={getWinRateColor(estimate.winRate, detail.averageWinRate)}>
        {formatPercent(estimate.winRate)}
      </AppText>
      <View style={styles.texts}>
        <AppText variant="label">
          {t('decks.detail.levels.effect', {
            points: formatSigned(
              (estimate.winRate - estimate.baseWinRate) * 100,
            ),
          })}
        </AppText>
        <AppText variant="caption">
          {estimate.opponentLevel === null
            ? t('decks.detail.levels.own', {level})
            : t('decks.detail.levels.versus', {
                level,
                opponentLevel: formatDecimal(estimate.opponentLevel),
              })}
        </AppText>
        {isBaseAdjusted && (
          <AppText variant="caption">
            {t('decks.detail.levels.base', {
              winRate: formatPercent(estimate.baseWinRate),
            })}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({texts: {flex: 1}});
