import { scaleLinear } from '@visx/scale';

export interface Axis {
  domain: [number, number];
  ticks: { value: number; label: string }[];
}

/** An upper estimate for the labels' 12 px font. */
const CHARACTER_WIDTH = 7.5;
export const LABEL_GAP = 8;
const PLOT_PADDING = { top: 20, right: 24, bottom: 32, left: 14 };

function estimateLabelWidth({ ticks }: Axis): number {
  return Math.max(0, ...ticks.map(({ label }) => label.length)) * CHARACTER_WIDTH + LABEL_GAP;
}

/** Returns the scales from values to pixels, and evenly spaced `xTicks` whose labels do not overlap. */
export function createChartLayout(width: number, height: number, xAxis: Axis, yAxis: Axis) {
  const gridLeft = estimateLabelWidth(yAxis);
  const left = gridLeft + PLOT_PADDING.left;
  const right = width - PLOT_PADDING.right;
  const { top } = PLOT_PADDING;
  const bottom = height - PLOT_PADDING.bottom;
  const xScale = scaleLinear<number>({ domain: xAxis.domain, range: [left, right] });
  const yScale = scaleLinear<number>({ domain: yAxis.domain, range: [bottom, top] });

  const [firstX = 0, secondX = Infinity] = xAxis.ticks.map(({ value }) => xScale(value));
  const tickStep = Math.max(1, Math.ceil(estimateLabelWidth(xAxis) / (secondX - firstX)));
  const xTicks = xAxis.ticks.filter((_tick, index) => index % tickStep === 0);
  return { gridLeft, top, bottom, xScale, yScale, xTicks };
}
