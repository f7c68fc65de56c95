import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LiveWinChance} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {InfoButton} from '~/components/ui/infoButton';
import {Row} from '~/components/ui/row';
import {formatPercent, formatSigned} from '~/domain/format';

/** The server's minimum for an estimate. */
const MIN_BATTLE_COUNT = 5;

interface LiveWinChanceFigureProps {
  estimate: LiveWinChance | null;
  /** Of all the player's stored battles. It tells why there is no estimate. */
  battleCount: number;
}

export function LiveWinChanceFigure({
  estimate,
  battleCount,
}: LiveWinChanceFigureProps): ReactElement {
  const {t} = useTranslation();
  const title = t('session.winChance.title');
  return (
    <View style={styles.container}>
      <AppText variant="caption">{title}</AppText>
      {estimate === null ? (
        <AppText variant="label">
          {battleCount < MIN_BATTLE_COUNT
            ? t('session.winChance.tooFewBattles', {count: MIN_BATTLE_COUNT})
            : t('common.notAvailable')}
        </AppText>
      ) : (
        <Row gap="xs">
          <AppText variant="figureLarge">
            {formatPercent(estimate.winChance, 0)}
          </AppText>
          <AppText color="textSecondary">
            {t('session.winChance.margin', {
              points: Math.round(estimate.margin * 100),
            })}
          </AppText>
          <InfoButton
            title={t('session.winChance.infoTitle')}
            message={t('session.winChance.info', {
              deckWinRate: formatPercent(estimate.deckWinRate, 0),
              levelGap: formatSigned(estimate.levelGap),
              wins: estimate.recentWins,
              battleCount: estimate.recentBattleCount,
            })}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
