import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {colors} from '~/theme';
import type {LineChartLayout, PlotPoint} from './lineChartLayout';

interface LinePlotProps {
  layout: LineChartLayout;
  width: number;
  height: number;
  /** A six-digit hex colour. */
  color: string;
  referenceY?: number;
  cursorX: number;
  /** Undefined when the cursor is in a gap. */
  cursorY?: number;
}

export function LinePlot({
  layout,
  width,
  height,
  color,
  referenceY,
  cursorX,
  cursorY,
}: LinePlotProps): ReactElement {
  const linePath = layout.segments.map(toLinePath).join('');
  const areaPath = layout.segments
    .map(segment => toAreaPath(segment, height))
    .join('');
  const isolatedPoints = layout.segments
    .filter(segment => segment.length === 1)
    .flat();

  return (
    <Canvas style={{width, height}}>
      {layout.ticks.map(({y}) => (
        <Line
          key={y}
          p1={{x: 0, y}}
          p2={{x: width, y}}
          color={colors.panelHighlight}
          opacity={0.5}
          strokeWidth={1}
        />
      ))}
      {referenceY !== undefined && (
        <Line
          p1={{x: 0, y: referenceY}}
          p2={{x: width, y: referenceY}}
          color={colors.textSecondary}
          strokeWidth={1.5}>
          <DashPathEffect intervals={[5, 5]} />
        </Line>
      )}
      <Path path={areaPath}>
        <LinearGradient
          start={{x: 0, y: 0}}
          end={{x: 0, y: height}}
          colors={[`${color}55`, `${color}00`]}
        />
      </Path>
      <Path
        path={linePath}
        color={color}
        style="stroke"
        strokeWidth={2.5}
        strokeJoin="round"
        strokeCap="round"
      />
      {isolatedPoints.map(point => (
        <Circle key={point.x} c={point} r={3} color={color} />
      ))}
      <Line
        p1={{x: cursorX, y: 0}}
        p2={{x: cursorX, y: height}}
        color={colors.gloss}
        strokeWidth={1}
      />
      {cursorY !== undefined && (
        <Group>
          <Circle cx={cursorX} cy={cursorY} r={6.5} color={colors.text} />
          <Circle cx={cursorX} cy={cursorY} r={4} color={color} />
        </Group>
      )}
    </Canvas>
  );
}

function toLinePath(segment: PlotPoint[]): string {
  return `M${segment.map(({x, y}) => `${x} ${y}`).join('L')}`;
}

function toAreaPath(segment: PlotPoint[], bottom: number): string {
  return `${toLinePath(segment)}V${bottom}H${segment[0]?.x}Z`;
}
