import { Paper } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import { PALETTE } from '@tallywalk/core';
import { AreaClosed, LinePath } from '@visx/shape';
import { type ReactNode, useId } from 'react';
import { type Axis, createChartLayout, LABEL_GAP } from './chartLayout';
import classes from './LineChart.module.css';
import { useActivePoint } from './useActivePoint';

interface LineChartProps<Point> {
  label: string;
  /** In ascending order of `x`. */
  points: Point[];
  xAxis: Axis;
  yAxis: Axis;
  referenceLines: { y: number; colour: string; label?: string }[];
  isFilled?: boolean;
  /** Draws around the origin. */
  renderMarker: (point: Point) => ReactNode;
  renderTooltip: (point: Point) => ReactNode;
  onSelect: (point: Point) => void;
}

export function LineChart<Point extends { x: number; y: number }>(props: LineChartProps<Point>) {
  const { points, xAxis, yAxis, referenceLines } = props;
  const gradientId = useId();
  const { ref, width, height } = useElementSize();
  const { gridLeft, top, bottom, xScale, yScale, xTicks } = createChartLayout(
    width,
    height,
    xAxis,
    yAxis,
  );
  const getX = (point: Point) => xScale(point.x);
  const getY = (point: Point) => yScale(point.y);
  const { activePoint, eventHandlers } = useActivePoint(points, getX, props.onSelect);
  const activeX = activePoint ? getX(activePoint) : 0;

  function renderMarker(point: Point, index: number) {
    const marker = props.renderMarker(point);
    return (
      marker && (
        <g key={index} transform={`translate(${getX(point)} ${getY(point)})`}>
          {marker}
        </g>
      )
    );
  }

  return (
    <div ref={ref} className={classes.chart}>
      {width > 0 && (
        <svg
          role="application"
          aria-label={props.label}
          tabIndex={0}
          viewBox={`0 0 ${width} ${height}`}
          fill={PALETTE.mutedText}
          {...eventHandlers}
        >
          {yAxis.ticks.map(({ value, label }) => (
            <g key={value} transform={`translate(${gridLeft} ${yScale(value)})`}>
              <line x2={width - gridLeft} stroke={PALETTE.border} shapeRendering="crispEdges" />
              <text x={-LABEL_GAP} textAnchor="end" dominantBaseline="central">
                {label}
              </text>
            </g>
          ))}
          {xTicks.map(({ value, label }) => (
            <text key={value} x={xScale(value)} y={height - LABEL_GAP} textAnchor="middle">
              {label}
            </text>
          ))}
          {referenceLines.map(({ y, colour, label }, index) => (
            <g key={index} transform={`translate(${gridLeft} ${yScale(y)})`}>
              <line x2={width - gridLeft} stroke={colour} strokeDasharray="5 5" />
              <text x={LABEL_GAP} y={-6} fill={colour}>
                {label}
              </text>
            </g>
          ))}
          <linearGradient id={gradientId} x2="0" y2="1">
            <stop stopColor={PALETTE.primary} stopOpacity={0.22} />
            <stop offset="1" stopColor={PALETTE.primary} stopOpacity={0} />
          </linearGradient>
          {props.isFilled && (
            <AreaClosed
              data={points}
              x={getX}
              y={getY}
              yScale={yScale}
              fill={`url(#${gradientId})`}
            />
          )}
          <LinePath
            data={points}
            x={getX}
            y={getY}
            stroke={PALETTE.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {points.map(renderMarker)}
          {activePoint && (
            <g transform={`translate(${activeX})`} data-print="hidden">
              <line y1={top} y2={bottom} stroke={PALETTE.controlBorder} />
              <circle
                cy={getY(activePoint)}
                r={6}
                fill={PALETTE.primary}
                stroke="white"
                strokeWidth={2}
              />
            </g>
          )}
        </svg>
      )}
      <div
        role="status"
        className={classes.tooltip}
        style={activeX < width / 2 ? { left: activeX } : { right: width - activeX }}
        data-print="hidden"
      >
        {activePoint && (
          <Paper withBorder shadow="md" px="sm" py="xs">
            {props.renderTooltip(activePoint)}
          </Paper>
        )}
      </div>
    </div>
  );
}
