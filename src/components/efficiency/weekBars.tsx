import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MemberWeek} from '~/api/schema';
import {colors} from '~/theme';

const CHART_HEIGHT = 26;
const MIN_BAR_HEIGHT = 3;
/** A perfect day earns 900 medals with 4 decks. */
const MAX_MEDALS_PER_DECK = 225;

interface WeekBarsProps {
  weeks: readonly (MemberWeek | null)[];
}

/** Medals per deck by week. A week before joining is blank, and one without a deck is red. */
export function WeekBars({weeks}: WeekBarsProps): ReactElement {
  return (
    <View aria-hidden style={styles.chart}>
      {weeks.map((week, index) => {
        const share = (week?.medalsPerDeck ?? 0) / MAX_MEDALS_PER_DECK;
        const height = Math.max(
          MIN_BAR_HEIGHT,
          CHART_HEIGHT * Math.min(share, 1),
        );
        return (
          <View
            key={index}
            style={[
              styles.bar,
              {height},
              week && (week.decksUsed > 0 ? styles.played : styles.missed),
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 1.5,
  },
  bar: {width: 4, borderRadius: 1.5},
  played: {backgroundColor: colors.blue},
  missed: {backgroundColor: colors.loss},
});
