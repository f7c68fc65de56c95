import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import type {CardUpgrade} from '~/api/schema';
import {formatCompactCount, joinDetails} from '~/domain/format';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {spacing} from '~/theme';
import {CardTile} from '../cards/cardTile';
import {UpgradeProgress} from '../collection/upgradeProgress';
import {AppText} from '../ui/appText';
import {Badge, RankBadge} from '../ui/badge';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';
import {formatPoints} from './advisorLabels';

const TILE_WIDTH = 42;

export function hasCopies({copiesHeld, copiesNeeded}: CardUpgrade): boolean {
  return copiesHeld >= copiesNeeded;
}

interface UpgradeRowProps {
  upgrade: CardUpgrade;
  rank: number;
  /** The gain is shown per this much gold. */
  goldUnit: number;
  currentDeckKey?: string;
}

export function UpgradeRow({
  upgrade,
  rank,
  goldUnit,
  currentDeckKey,
}: UpgradeRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {cardId, level, targetLevel, winRateGain, gold} = upgrade;
  const {name} = useCardCatalog().getCard(cardId);
  return (
    <Panel
      testID="upgradeRow"
      onPress={() => navigation.push('CardDetail', {cardId, mode: 'ladder'})}
      style={styles.panel}>
      <Row>
        <RankBadge rank={rank} isHighlighted={rank === 1} />
        <View aria-hidden>
          <CardTile cardId={cardId} width={TILE_WIDTH} />
        </View>
        <View style={styles.texts}>
          <AppText variant="heading">{name}</AppText>
          <Row isWrapping>
            <AppText variant="caption">
              {t('advisor.upgrades.levels', {level, targetLevel})}
            </AppText>
            {hasCopies(upgrade) && (
              <Badge tone="win" label={t('advisor.upgrades.readyBadge')} />
            )}
          </Row>
        </View>
        <View style={styles.figure}>
          <AppText variant="figure" color="win">
            {formatPoints((winRateGain * goldUnit) / gold)}
          </AppText>
          <AppText variant="caption">
            {t('advisor.upgrades.perGold', {
              gold: formatCompactCount(goldUnit),
            })}
          </AppText>
        </View>
      </Row>
      <UpgradeProgress
        copiesHeld={upgrade.copiesHeld}
        copiesNeeded={upgrade.copiesNeeded}
        gold={gold}
      />
      <AppText variant="caption">
        {joinDetails(
          ...upgrade.decks.map(deck =>
            t('advisor.upgrades.deckGain', {
              name:
                deck.deckKey === currentDeckKey
                  ? t('advisor.current.title')
                  : deck.name,
              points: formatPoints(deck.winRateGain),
            }),
          ),
        )}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.sm},
  texts: {flex: 1},
  figure: {alignItems: 'flex-end'},
});
