import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {colors, radii, spacing} from '~/theme';
import {Panel} from './panel';
import {Row} from './row';

const MIN_HEIGHT_WITH_BODY = 90;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A placeholder block. It pulses inside a `SkeletonGroup`, which `QueryView` provides. */
export function Skeleton({
  width,
  height = 14,
  radius = radii.sm,
  style,
}: SkeletonProps): ReactElement {
  return (
    <View
      style={[styles.block, {width, height, borderRadius: radius}, style]}
    />
  );
}

interface SkeletonRowsProps {
  count?: number;
}

/** Placeholders for rows of a picture, two lines and a figure. */
export function SkeletonRows({count = 6}: SkeletonRowsProps): ReactElement {
  return (
    <Panel>
      {Array.from({length: count}, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton width={38} height={46} />
          <View style={styles.lines}>
            <Skeleton width="55%" />
            <Skeleton width="80%" height={10} />
          </View>
          <Skeleton width={52} height={20} />
        </Row>
      ))}
    </Panel>
  );
}

interface SkeletonPanelsProps {
  heights: number[];
}

/** One panel per height, with placeholders for its heading and content. */
export function SkeletonPanels({heights}: SkeletonPanelsProps): ReactElement {
  return (
    <>
      {heights.map((height, index) => (
        <Panel key={index} style={{height}}>
          <Skeleton width="45%" height={16} />
          {height >= MIN_HEIGHT_WITH_BODY && (
            <View style={[styles.block, styles.panelBody]} />
          )}
        </Panel>
      ))}
    </>
  );
}

interface SkeletonGroupProps {
  children: ReactNode;
}

export function SkeletonGroup({children}: SkeletonGroupProps): ReactElement {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, {duration: 800}), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  block: {backgroundColor: colors.panelHighlight, opacity: 0.55},
  panelBody: {flex: 1, borderRadius: radii.inset},
  lines: {flex: 1, gap: spacing.sm},
  group: {gap: spacing.md},
});
