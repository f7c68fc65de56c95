import {
  Canvas,
  Circle,
  Group,
  Line,
  Path,
  Rect,
} from '@shopify/react-native-skia';
import {useMemo, type ReactElement} from 'react';
import {MAX_ELIXIR, ROUND_SECONDS} from '~/domain/trainer/elixirClock';
import {getElixir, type Round} from '~/domain/trainer/round';
import type {TrainerResult} from '~/domain/trainer/trainerResult';
import {colors} from '~/theme';

export const PLOT_HEIGHT = 130;
const PLOT_PADDING = 8;

const SAMPLES_PER_SECOND = 10;

interface TimelinePlotProps {
  result: TrainerResult;
  time: number;
  width: number;
}

export function TimelinePlot({
  result: {round, mistakes},
  time,
  width,
}: TimelinePlotProps): ReactElement {
  const getX = (seconds: number): number => (seconds / ROUND_SECONDS) * width;
  const getPoint = (seconds: number): {x: number; y: number} => ({
    x: getX(seconds),
    y: getY(round, seconds),
  });
  // The replay renders ten times a second.
  const linePath = useMemo(() => buildLinePath(round, width), [round, width]);

  return (
    <Canvas style={{width, height: PLOT_HEIGHT}}>
      {round.pushes.map(push => (
        <Rect
          key={push.arrivalTime}
          x={getX(push.arrivalTime)}
          y={0}
          width={getX(push.deadline - push.arrivalTime)}
          height={PLOT_HEIGHT}
          color={colors.blue}
          opacity={0.25}
        />
      ))}
      <Path
        path={`${linePath}V${PLOT_HEIGHT}H0Z`}
        color={colors.elixir}
        opacity={0.15}
      />
      <Path
        path={linePath}
        color={colors.elixir}
        style="stroke"
        strokeWidth={2}
        strokeJoin="round"
      />
      {mistakes.map((mistake, index) =>
        mistake.kind === 'leak' ? (
          <Line
            key={index}
            p1={{x: getX(mistake.t), y: PLOT_PADDING}}
            p2={{x: getX(mistake.t + mistake.seconds), y: PLOT_PADDING}}
            color={colors.loss}
            strokeWidth={7}
            strokeCap="round"
          />
        ) : (
          <Group key={index}>
            <Circle c={getPoint(mistake.t)} r={7} color={colors.outline} />
            <Circle c={getPoint(mistake.t)} r={5} color={colors.gold} />
          </Group>
        ),
      )}
      <Line
        p1={{x: getX(time), y: 0}}
        p2={{x: getX(time), y: PLOT_HEIGHT}}
        color={colors.text}
        strokeWidth={2}
      />
      <Circle c={getPoint(time)} r={5} color={colors.text} />
    </Canvas>
  );
}

function buildLinePath(round: Round, width: number): string {
  const stepCount = ROUND_SECONDS * SAMPLES_PER_SECOND;
  const points = Array.from({length: stepCount + 1}, (_, index) => {
    const x = (index / stepCount) * width;
    const y = getY(round, index / SAMPLES_PER_SECOND);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

function getY(round: Round, time: number): number {
  return (
    PLOT_PADDING +
    (1 - getElixir(round, time) / MAX_ELIXIR) * (PLOT_HEIGHT - 2 * PLOT_PADDING)
  );
}
