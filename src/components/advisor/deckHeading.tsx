import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatPercent} from '~/domain/format';
import {getWinRateColor} from '~/theme';
import {AppText} from '../ui/appText';
import {RankBadge} from '../ui/badge';
import {Row} from '../ui/row';

interface DeckHeadingProps {
  rank?: number;
  name: string;
  badge?: ReactNode;
  details: string;
  winRate: number;
  /** Says what `winRate` is. */
  winRateLabel: string;
  averageWinRate: number;
}

export function DeckHeading({
  rank,
  name,
  badge,
  details,
  winRate,
  winRateLabel,
  averageWinRate,
}: DeckHeadingProps): ReactElement {
  return (
    <Row accessible>
      {rank !== undefined && (
        <RankBadge rank={rank} isHighlighted={rank === 1} />
      )}
      <View style={styles.texts}>
        <Row isWrapping>
          <AppText variant="heading" style={styles.name}>
            {name}
          </AppText>
          {badge}
        </Row>
        <AppText variant="caption">{details}</AppText>
      </View>
      <View style={styles.figure}>
        <AppText
          variant="figure"
          color={getWinRateColor(winRate, averageWinRate)}>
          {formatPercent(winRate)}
        </AppText>
        <AppText variant="caption">{winRateLabel}</AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1},
  name: {flexShrink: 1},
  figure: {alignItems: 'flex-end'},
});
