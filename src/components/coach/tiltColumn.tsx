import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CoachBucket} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {ScalePressable} from '~/components/ui/scalePressable';
import {formatPercent, joinDetails} from '~/domain/format';
import {colors, radii, spacing} from '~/theme';
import {countBattles, formatBucketRange, getWinRate} from './coachLabels';
import {useOpenCitation} from './useOpenCitation';

/** A column of fewer battles is dimmed. */
const MIN_BATTLE_COUNT = 10;

interface TiltColumnProps {
  bucket: CoachBucket;
  /** Names the bucket in full. */
  title: string;
  /** Marks the buckets that the tilt finding covers. */
  isFlagged: boolean;
}

export function TiltColumn({
  bucket,
  title,
  isFlagged,
}: TiltColumnProps): ReactElement {
  const {t} = useTranslation();
  const openCitation = useOpenCitation();
  const {record} = bucket;
  const battleCount = record ? countBattles(record) : 0;
  const figure = formatPercent(record && getWinRate(record), 0);
  const sampleSize = t('common.battleCount', {count: battleCount});

  return (
    <ScalePressable
      aria-label={joinDetails(title, figure, sampleSize)}
      disabled={!record}
      onPress={() => record && openCitation(title, record)}
      style={styles.column}>
      <AppText variant="figureSmall" color={isFlagged ? 'loss' : 'text'}>
        {figure}
      </AppText>
      <View style={styles.track}>
        {record && (
          <>
            <View
              style={[
                styles.bar,
                isFlagged && styles.flaggedBar,
                battleCount < MIN_BATTLE_COUNT && styles.dimmed,
                {height: `${100 * getWinRate(record)}%`},
              ]}
            />
            <View
              style={[
                styles.mark,
                {bottom: `${100 * record.expectedWinRate}%`},
              ]}
            />
          </>
        )}
      </View>
      <AppText variant="label">{formatBucketRange(bucket)}</AppText>
      <AppText variant="caption" isCentered style={styles.sampleSize}>
        {sampleSize}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1, alignItems: 'center', gap: spacing.xs},
  track: {
    width: 40,
    height: 104,
    justifyContent: 'flex-end',
    borderRadius: radii.sm,
    backgroundColor: colors.track,
  },
  bar: {minHeight: 3, borderRadius: radii.sm, backgroundColor: colors.blue},
  flaggedBar: {backgroundColor: colors.loss},
  dimmed: {opacity: 0.45},
  mark: {
    position: 'absolute',
    left: -4,
    right: -4,
    height: 5,
    marginBottom: -2.5,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
  sampleSize: {marginTop: -spacing.xs},
});
