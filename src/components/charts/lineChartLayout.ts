import {scaleLinear} from 'd3-scale';

export interface ChartPoint {
  /** The position on the horizontal axis as shown, such as a date. */
  label: string;
  /** Null leaves a gap in the line. */
  value: number | null;
  /** Added to the read-out, such as the sample size. */
  detail?: string;
}

export interface PlotPoint {
  x: number;
  y: number;
}

export interface LineChartLayout {
  /** Runs of consecutive points that have a value. */
  segments: PlotPoint[][];
  ticks: {value: number; y: number}[];
  getX(index: number): number;
  getY(value: number): number;
  getNearestIndex(x: number): number;
}

/** Keeps the end markers inside the canvas. */
const PLOT_MARGIN = 8;
const TICK_COUNT = 3;

export function computeLineChartLayout(
  points: readonly ChartPoint[],
  size: {width: number; height: number},
  referenceValue?: number,
): LineChartLayout {
  const values = [...points.map(point => point.value), referenceValue].filter(
    value => typeof value === 'number',
  );
  const xScale = scaleLinear(
    [0, points.length - 1],
    [PLOT_MARGIN, size.width - PLOT_MARGIN],
  ).clamp(true);
  const yScale = scaleLinear(getValueRange(values), [
    size.height - PLOT_MARGIN,
    PLOT_MARGIN,
  ]).nice(TICK_COUNT);

  const segments: PlotPoint[][] = [];
  points.forEach(({value}, index) => {
    if (value === null) {
      return;
    }
    if (typeof points[index - 1]?.value !== 'number') {
      segments.push([]);
    }
    segments.at(-1)?.push({x: xScale(index), y: yScale(value)});
  });

  return {
    segments,
    ticks: yScale.ticks(TICK_COUNT).map(value => ({value, y: yScale(value)})),
    getX: xScale,
    getY: yScale,
    getNearestIndex: x => Math.round(xScale.invert(x)),
  };
}

function getValueRange(values: number[]): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  if (min < max) {
    return [min, max];
  }
  const padding = Math.abs(max) * 0.1;
  return values.length === 0 || max === 0
    ? [0, 1]
    : [max - padding, max + padding];
}
