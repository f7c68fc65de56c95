import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AnimatedCircularProgress} from 'react-native-circular-progress';
import {useReducedMotion} from 'react-native-reanimated';
import {MISSING_FIGURE} from '~/domain/format';
import {colors, getDisplayTextStyle, type ColorName} from '~/theme';
import {AppText} from './appText';

const GOOD_SCORE = 60;
const FAIR_SCORE = 40;

interface ScoreRingProps {
  /** From 0 to 100, or null when there is no score yet. */
  score: number | null;
  label: string;
  size?: number;
}

export function ScoreRing({
  score,
  label,
  size = 112,
}: ScoreRingProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const figure = score === null ? MISSING_FIGURE : String(Math.round(score));
  return (
    <View
      accessible
      aria-label={`${label} ${figure}`}
      style={{width: size, height: size}}>
      <AnimatedCircularProgress
        size={size}
        width={size * 0.09}
        fill={score ?? 0}
        rotation={0}
        lineCap="round"
        duration={isMotionReduced ? 0 : 600}
        tintColor={colors[getScoreColor(score ?? 0)]}
        backgroundColor={colors.track}
      />
      <View style={[styles.center, {inset: size * 0.085, borderRadius: size}]}>
        <AppText
          variant="figureHuge"
          allowFontScaling={false}
          style={getDisplayTextStyle(size * 0.33)}>
          {figure}
        </AppText>
        <AppText
          variant="caption"
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

export function getScoreColor(score: number): ColorName {
  if (score >= GOOD_SCORE) {
    return 'win';
  }
  return score >= FAIR_SCORE ? 'gold' : 'loss';
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
  label: {marginTop: -4},
});
