import Crown from 'lucide-react-native/icons/crown';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Battle} from '~/api/schema';
import {DeckStrip} from '~/components/decks/deckStrip';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {Skeleton} from '~/components/ui/skeleton';
import {DECK_SIZE} from '~/domain/deck';
import {formatTimeAgo, joinDetails} from '~/domain/format';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {colors, spacing} from '~/theme';
import {COLOR_BY_RESULT, formatCrowns, getTeamName} from './battleLabels';
import {TrophyChange} from './trophyChange';

interface BattleRowProps {
  battle: Battle;
  /** Replaces the battle's age, such as "4 min ago". */
  timeLabel?: string;
}

/** The result, the opponent's deck and the main takeaway. Opens the battle's explanation. */
export const BattleRow = memo(function BattleRowContent({
  battle,
  timeLabel = formatTimeAgo(battle.time),
}: BattleRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const result = t(`session.battle.results.${battle.result}`);
  const score = formatCrowns(battle);
  const opponent = t('session.battle.versus', {
    name: getTeamName(battle.oppName, battle.oppTeammate),
  });
  const [takeaway] = battle.insight.takeaways;

  return (
    <Panel
      testID="battle-row"
      accessibilityLabel={joinDetails(
        `${result} ${score} ${opponent}`,
        timeLabel,
        takeaway,
      )}
      onPress={() =>
        navigation.push('BattleDetail', {
          playerTag: battle.playerTag,
          battleId: battle.id,
        })
      }
      style={styles.panel}>
      <Row>
        <AppText variant="figureSmall" color={COLOR_BY_RESULT[battle.result]}>
          {result}
        </AppText>
        <Row gap="xs">
          <Crown size={15} color={colors.gold} fill={colors.gold} />
          <AppText variant="label">{score}</AppText>
        </Row>
        <AppText variant="caption" numberOfLines={1} style={styles.flexible}>
          {opponent}
        </AppText>
        <AppText variant="caption">{timeLabel}</AppText>
      </Row>
      {battle.oppCards.length > 0 && (
        <DeckStrip
          cards={battle.oppCards.slice(0, DECK_SIZE)}
          getTileProps={() => ({level: undefined})}
        />
      )}
      <Row>
        <AppText variant="caption" color="text" style={styles.flexible}>
          {takeaway}
        </AppText>
        {battle.mode !== 'ladder' && (
          <Badge label={t(`session.battle.modes.${battle.mode}`)} />
        )}
        {battle.trophyChange !== null && (
          <TrophyChange change={battle.trophyChange} />
        )}
      </Row>
    </Panel>
  );
});

export function BattleRowSkeleton(): ReactElement {
  return (
    <Panel style={styles.panel}>
      <Skeleton width="60%" height={18} />
      <Skeleton height={46} />
      <Skeleton width="75%" height={12} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.sm},
  flexible: {flex: 1},
});
