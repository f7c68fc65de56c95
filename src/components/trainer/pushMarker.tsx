import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import type {PendingPush} from '~/domain/trainer/round';
import {CLOCK_TICK_MS} from '~/hooks/useRoundClock';
import {colors, radii, spacing} from '~/theme';
import {CardTile} from '../cards/cardTile';
import {ProgressBar} from '../ui/progressBar';
import {Row} from '../ui/row';
import {PLAYER_TOWER_POSITION, RIVER_POSITION} from './arenaField';

const MARKER_HEIGHT = 84;
const TICK_ANIMATION = {duration: CLOCK_TICK_MS, easing: Easing.linear};

interface PushMarkerProps {
  push: PendingPush;
  time: number;
  fieldHeight: number;
}

/** The push's cards. Their front edge reaches the bridge on arrival and the tower at the deadline. */
export function PushMarker({
  push,
  time,
  fieldHeight,
}: PushMarkerProps): ReactElement {
  const frontEdge = interpolate(
    time,
    [push.announceTime, push.arrivalTime, push.deadline],
    [
      MARKER_HEIGHT / 2,
      RIVER_POSITION * fieldHeight,
      PLAYER_TOWER_POSITION * fieldHeight,
    ],
    'clamp',
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: withTiming(frontEdge - MARKER_HEIGHT, TICK_ANIMATION)},
    ],
  }));

  return (
    <Animated.View style={[styles.lane, positionStyle]}>
      <View style={[styles.marker, push.hasArrived && styles.arrivedMarker]}>
        <Row gap="xs">
          {push.cardIds.map(cardId => (
            <CardTile key={cardId} cardId={cardId} width={44} />
          ))}
        </Row>
        <ProgressBar
          progress={push.remainingCost / push.cost}
          color="loss"
          height={8}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lane: {position: 'absolute', top: 0, left: 0, right: 0, alignItems: 'center'},
  marker: {
    height: MARKER_HEIGHT,
    justifyContent: 'space-between',
    padding: spacing.xs + 2,
    backgroundColor: colors.lossSurface,
    borderWidth: 3,
    borderColor: colors.outline,
    borderRadius: radii.inset,
  },
  arrivedMarker: {borderColor: colors.gold},
});
