import {
  Canvas,
  Circle,
  Group,
  Line,
  Text,
  useFont,
  type SkFont,
} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import nunitoExtraBold from '~/assets/fonts/Nunito-ExtraBold.ttf';
import type {Size} from '~/domain/archetypeMap/geometry';
import type {MapBubble, MapLayout} from '~/domain/archetypeMap/mapLayout';
import {getWinRateScaleColor} from '~/domain/archetypeMap/winRateScale';
import {formatDecimal} from '~/domain/format';
import {colors} from '~/theme';

const FIGURE_FONT_SIZE = 11;
const DIGIT_WIDTH = FIGURE_FONT_SIZE * 0.6;
const DIGIT_HEIGHT = FIGURE_FONT_SIZE * 0.7;
const MIN_RADIUS_WITH_FIGURE = 9.5;

interface MapCanvasProps {
  layout: MapLayout;
  size: Size;
  averageWinRate: number;
  playerArchetype: string | null;
  getOpacity(archetype: string): number;
}

export function MapCanvas({
  layout,
  size,
  averageWinRate,
  playerArchetype,
  getOpacity,
}: MapCanvasProps): ReactElement {
  const font = useFont(nunitoExtraBold, FIGURE_FONT_SIZE);
  const playerBubble = layout.bubbles.find(
    bubble => bubble.name === playerArchetype,
  );
  return (
    <Canvas style={size}>
      <Group color={colors.panel} strokeWidth={1}>
        {layout.elixirTicks.map(({value, position: x}) => (
          <Line
            key={`elixir${value}`}
            p1={{x, y: 0}}
            p2={{x, y: size.height}}
          />
        ))}
        {layout.threeCrownTicks.map(({value, position: y}) => (
          <Line key={`crowns${value}`} p1={{x: 0, y}} p2={{x: size.width, y}} />
        ))}
      </Group>
      {layout.labels.map(({name, leader: [start, end]}) => (
        <Line
          key={name}
          p1={start}
          p2={end}
          color={colors.textSecondary}
          opacity={getOpacity(name)}
          strokeWidth={1}
        />
      ))}
      {layout.bubbles.map(bubble => (
        <Group key={bubble.name} opacity={getOpacity(bubble.name)}>
          <Bubble
            bubble={bubble}
            color={getWinRateScaleColor(bubble.stat.winRate, averageWinRate)}
            font={font}
          />
        </Group>
      ))}
      {playerBubble && (
        <Group style="stroke">
          <Circle
            cx={playerBubble.x}
            cy={playerBubble.y}
            r={playerBubble.radius + 1.5}
            color={colors.outline}
            strokeWidth={5}
          />
          <Circle
            cx={playerBubble.x}
            cy={playerBubble.y}
            r={playerBubble.radius + 1.5}
            color={colors.gold}
            strokeWidth={3}
          />
        </Group>
      )}
    </Canvas>
  );
}

interface BubbleProps {
  bubble: MapBubble;
  color: string;
  font: SkFont | null;
}

/** A low-data bubble is hollow and has no figure. */
function Bubble({
  bubble: {x, y, radius, stat},
  color,
  font,
}: BubbleProps): ReactElement {
  if (stat.isLowData) {
    return (
      <Circle
        cx={x}
        cy={y}
        r={radius}
        color={colors.textSecondary}
        style="stroke"
        strokeWidth={2}
      />
    );
  }
  const figure = formatDecimal(stat.winRate * 100, 0);
  return (
    <>
      <Circle cx={x} cy={y + 0.75} r={radius + 1.75} color={colors.outline} />
      <Circle cx={x} cy={y} r={radius} color={color} />
      {font && radius >= MIN_RADIUS_WITH_FIGURE && (
        <Text
          text={figure}
          x={x - (figure.length * DIGIT_WIDTH) / 2}
          y={y + DIGIT_HEIGHT / 2}
          font={font}
          color={colors.outline}
        />
      )}
    </>
  );
}
