import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~/components/ui/appText';
import {Row} from '~/components/ui/row';
import {WIN_RATE_STEP} from '~/domain/archetypeMap/winRateScale';
import {formatPercent} from '~/domain/format';
import {colors, radii, spacing, winRateScaleColors} from '~/theme';

const SCALE_HALF_RANGE = (WIN_RATE_STEP * (winRateScaleColors.length - 1)) / 2;

interface MapLegendProps {
  averageWinRate: number;
  hasPlayerDeck: boolean;
  hasLowData: boolean;
}

export function MapLegend({
  averageWinRate,
  hasPlayerDeck,
  hasLowData,
}: MapLegendProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.legend}>
      <Row accessible gap="xs">
        <AppText variant="caption" color="text" style={styles.scaleTitle}>
          {t('common.winRate')}
        </AppText>
        <AppText variant="caption">
          {formatPercent(averageWinRate - SCALE_HALF_RANGE, 0)}
        </AppText>
        <View style={styles.scale}>
          {winRateScaleColors.map(backgroundColor => (
            <View
              key={backgroundColor}
              style={[styles.swatch, {backgroundColor}]}
            />
          ))}
        </View>
        <AppText variant="caption">
          {formatPercent(averageWinRate + SCALE_HALF_RANGE, 0)}
        </AppText>
      </Row>
      <Row isWrapping gap="md">
        <Row gap="xs">
          <View style={[styles.dot, styles.smallDot]} />
          <View style={styles.dot} />
          <AppText variant="caption">{t('cards.usage')}</AppText>
        </Row>
        {hasPlayerDeck && (
          <Row gap="xs">
            <View style={[styles.ring, styles.playerRing]} />
            <AppText variant="caption">{t('cards.map.yourDeck')}</AppText>
          </Row>
        )}
        {hasLowData && (
          <Row gap="xs">
            <View style={styles.ring} />
            <AppText variant="caption">{t('common.lowData')}</AppText>
          </Row>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {gap: 6, paddingHorizontal: spacing.xs, paddingTop: spacing.sm},
  scaleTitle: {marginRight: spacing.xs},
  scale: {
    flex: 1,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  swatch: {flex: 1, height: 10},
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  smallDot: {width: 7, height: 7},
  ring: {
    width: 13,
    height: 13,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  playerRing: {borderWidth: 3, borderColor: colors.gold},
});
