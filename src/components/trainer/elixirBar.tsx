import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {MAX_ELIXIR} from '~/domain/trainer/elixirClock';
import {CLOCK_TICK_MS} from '~/hooks/useRoundClock';
import {colors, gradients, radii} from '~/theme';
import {AppText} from '../ui/appText';
import {GradientFill} from '../ui/gradientFill';
import {Row} from '../ui/row';

const SEGMENT_INDEXES = Array.from({length: MAX_ELIXIR}, (_, index) => index);
const TICK_ANIMATION = {duration: CLOCK_TICK_MS, easing: Easing.linear};

interface ElixirBarProps {
  elixir: number;
}

export function ElixirBar({elixir}: ElixirBarProps): ReactElement {
  const {t} = useTranslation();
  const isFull = elixir >= MAX_ELIXIR;
  // A cover shrinks over the full bar, which animates a transform instead of layout.
  const coverStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: withTiming(1 - elixir / MAX_ELIXIR, TICK_ANIMATION)}],
  }));

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('trainer.round.elixir')}
      aria-valuemin={0}
      aria-valuemax={MAX_ELIXIR}
      aria-valuenow={Math.floor(elixir)}>
      <AppText
        variant="figureLarge"
        color={isFull ? 'loss' : 'elixir'}
        isCentered
        style={styles.figure}>
        {Math.floor(elixir)}
      </AppText>
      <View style={[styles.bar, isFull && styles.fullBar]}>
        <GradientFill gradient={gradients.elixir} />
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.cover, coverStyle]}
        />
        {SEGMENT_INDEXES.map(index => (
          <View
            key={index}
            style={[styles.segment, index > 0 && styles.divider]}
          />
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: {minWidth: 40},
  bar: {
    flex: 1,
    flexDirection: 'row',
    height: 30,
    overflow: 'hidden',
    borderWidth: 3,
    borderColor: colors.outline,
    borderRadius: radii.sm,
  },
  fullBar: {borderColor: colors.loss},
  cover: {backgroundColor: colors.track, transformOrigin: 'right'},
  segment: {flex: 1},
  divider: {borderLeftWidth: 2, borderColor: colors.outline},
});
