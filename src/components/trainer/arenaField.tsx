import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {arenaColors, buttonPalettes, colors} from '~/theme';

/** Positions along the lane, as shares of the field's height. */
export const RIVER_POSITION = 0.56;
export const PLAYER_TOWER_POSITION = 0.9;

const TILE_SIZE = 30;
const RIVER_WIDTH = 28;
const LANE_WIDTH = 76;
const TOWER_PATH = 'M-27 24v-46h12v9h9v-9h12v9h9v-9h12v46z';
const CROWN_PATH = 'M-11 13l-2-16 7 6 6-10 6 10 7-6-2 16z';

interface ArenaFieldProps {
  width: number;
  height: number;
}

/** One lane seen from above: grass, river, bridge and both towers. */
export const ArenaField = memo(function ArenaFieldDrawing({
  width,
  height,
}: ArenaFieldProps): ReactElement {
  const laneLeft = (width - LANE_WIDTH) / 2;
  const riverTop = height * RIVER_POSITION - RIVER_WIDTH / 2;
  const towers = [
    {y: height * (1 - PLAYER_TOWER_POSITION), palette: buttonPalettes.red},
    {y: height * PLAYER_TOWER_POSITION, palette: buttonPalettes.blue},
  ];

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Rect width={width} height={height} fill={arenaColors.grass} />
      <Path d={buildCheckerPath(width, height)} fill={arenaColors.grassTile} />
      <Rect
        x={laneLeft}
        width={LANE_WIDTH}
        height={height}
        fill={arenaColors.lane}
      />
      <Rect
        x={-4}
        y={riverTop}
        width={width + 8}
        height={RIVER_WIDTH}
        fill={colors.blue}
        stroke={buttonPalettes.blue.edge}
        strokeWidth={3}
      />
      {[-1, 0, 1, 2].map(plankIndex => (
        <Rect
          key={plankIndex}
          x={laneLeft - 6}
          y={riverTop + 2 + plankIndex * 12}
          width={LANE_WIDTH + 12}
          height={12}
          rx={3}
          fill={colors.woodHighlight}
          stroke={colors.woodOutline}
          strokeWidth={2}
        />
      ))}
      {towers.map(({y, palette}) => (
        <G
          key={palette.edge}
          transform={`translate(${width / 2} ${y})`}
          stroke={palette.outline}
          strokeLinejoin="round">
          <Path d={TOWER_PATH} fill={palette.face[1]} strokeWidth={3} />
          <Path d={CROWN_PATH} fill={colors.gold} strokeWidth={2} />
        </G>
      ))}
    </Svg>
  );
});

function buildCheckerPath(width: number, height: number): string {
  let path = '';
  for (let rowIndex = 0; rowIndex * TILE_SIZE < height; rowIndex++) {
    for (let x = (rowIndex % 2) * TILE_SIZE; x < width; x += 2 * TILE_SIZE) {
      path += `M${x} ${rowIndex * TILE_SIZE}h${TILE_SIZE}v${TILE_SIZE}h-${TILE_SIZE}z`;
    }
  }
  return path;
}
