import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardTile} from '~/components/cards/cardTile';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {Panel} from '~/components/ui/panel';
import {ProgressBar} from '~/components/ui/progressBar';
import {Row} from '~/components/ui/row';
import {formatCompactCount, formatPercent} from '~/domain/format';
import {getWinRateColor, spacing} from '~/theme';

const TILE_WIDTH = 46;

interface UsageRowProps {
  cardId: number | null;
  title: string;
  subtitle: string;
  badge?: ReactNode;
  stat: {
    usage: number;
    battles: number;
    winRate: number | null;
    isLowData: boolean;
  };
  /** The usage that fills the bar. */
  maxUsage: number;
  averageWinRate: number;
  onPress(): void;
}

/** A card or archetype with its usage, win rate and sample size. */
export function UsageRow({
  cardId,
  title,
  subtitle,
  badge,
  stat,
  maxUsage,
  averageWinRate,
  onPress,
}: UsageRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Panel testID="usageRow" onPress={onPress} style={styles.row}>
      <View aria-hidden style={styles.tile}>
        {cardId !== null && <CardTile cardId={cardId} width={TILE_WIDTH} />}
      </View>
      <View style={styles.fill}>
        <Row>
          <Row isWrapping style={styles.fill}>
            <AppText testID="usageRowTitle" variant="heading">
              {title}
            </AppText>
            {badge}
          </Row>
          <AppText
            variant="figure"
            color={
              stat.isLowData
                ? 'text'
                : getWinRateColor(stat.winRate, averageWinRate)
            }>
            {formatPercent(stat.winRate)}
          </AppText>
        </Row>
        <Row isWrapping style={styles.details}>
          <AppText variant="caption">{subtitle}</AppText>
          <AppText variant="caption">
            {t('cards.compactBattles', {
              count: stat.battles,
              compactCount: formatCompactCount(stat.battles),
            })}
          </AppText>
        </Row>
        <Row>
          <AppText variant="caption" color="text" style={styles.usage}>
            {t('cards.usageShare', {usage: formatPercent(stat.usage)})}
          </AppText>
          <ProgressBar
            progress={maxUsage > 0 ? stat.usage / maxUsage : 0}
            height={7}
            style={styles.fill}
          />
          {stat.isLowData && (
            <Badge tone="warning" label={t('common.lowData')} />
          )}
        </Row>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  tile: {width: TILE_WIDTH},
  fill: {flex: 1},
  details: {justifyContent: 'space-between', rowGap: 0},
  usage: {minWidth: 88},
});
