import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {WinRecord} from '~/api/schema';
import {formatPercent} from '~/domain/format';
import {useIsNarrowScreen} from '~/hooks/useIsNarrowScreen';
import {getWinRateColor, MIN_TOUCH_SIZE, spacing} from '~/theme';
import {CardTile} from '../cards/cardTile';
import {AppText} from '../ui/appText';
import {ScalePressable, WIDE_PRESSED_SCALE} from '../ui/scalePressable';
import {WinRateBar} from '../ui/winRateBar';
import {RecordLabel} from './recordLabel';

export const SMALL_TILE_WIDTH = 32;

const NO_CARD_ID = 0;

interface MatchupRowProps {
  /** Null shows a neutral tile. */
  cardId: number | null;
  title: string;
  record: Pick<WinRecord, 'winRate' | 'battles'>;
  isLowData: boolean;
  averageWinRate: number;
  onPress?(): void;
}

/** A win rate with or against something, as a bar that grows from the average. */
export function MatchupRow({
  cardId,
  title,
  record: {winRate, battles},
  isLowData,
  averageWinRate,
  onPress,
}: MatchupRowProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const content = (
    <>
      <View aria-hidden>
        <CardTile cardId={cardId ?? NO_CARD_ID} width={SMALL_TILE_WIDTH} />
      </View>
      <RecordLabel
        title={title}
        battles={battles}
        isLowData={isLowData}
        style={isNarrow ? styles.fill : styles.label}
      />
      <View style={isNarrow ? styles.stackedFigures : styles.figures}>
        <WinRateBar
          winRate={winRate}
          averageWinRate={averageWinRate}
          style={[!isNarrow && styles.fill, isLowData && styles.dimmed]}
        />
        <AppText
          variant="label"
          color={getWinRateColor(winRate, averageWinRate)}
          style={styles.figure}>
          {formatPercent(winRate)}
        </AppText>
      </View>
    </>
  );
  return onPress ? (
    <ScalePressable
      onPress={() => onPress()}
      pressedScale={WIDE_PRESSED_SCALE}
      style={styles.row}>
      {content}
    </ScalePressable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -2,
  },
  label: {width: '43%'},
  fill: {flex: 1},
  figures: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stackedFigures: {width: 76, flexDirection: 'column-reverse', gap: spacing.xs},
  dimmed: {opacity: 0.5},
  figure: {minWidth: 46, textAlign: 'right'},
});
