import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { clamp } from '@/domain/limits';
import { played, winInterval, winRate } from '@/domain/results';
import type { Span, Trend } from '@/domain/trend';
import { FONT } from '@/ui/fonts';
import { SPACE, useColors } from '@/ui/theme';
import { useRateText } from './rate-text';
import { useContentWidth } from './use-content-width';

const HEIGHT = 206;
const AXIS_WIDTH = 28;
const PLOT = { top: 22, bottom: 150 };
const COLUMNS = { bottom: 184, height: 24, widest: 28 };
const GRID_RATES = [0, 25, 50, 75, 100];
/** Half the width of a label, for keeping labels apart and inside the chart. */
const REACH = { rate: 22, dateLetter: 3.4 };

interface Props {
  points: Trend['points'];
  labelOf: (span: Span) => string;
}

/** Of points in order, those far enough apart to carry a label. The last one always does. */
function spacedOut<Point extends { x: number }>(points: Point[], reach: number): Point[] {
  const kept: Point[] = [];
  for (const point of [...points].reverse()) {
    if (!kept[0] || kept[0].x - point.x >= 2 * reach) kept.unshift(point);
  }
  return kept;
}

function yOf(rate: number): number {
  return PLOT.bottom - (rate / 100) * (PLOT.bottom - PLOT.top);
}

export function TrendChart({ points, labelOf }: Props): ReactNode {
  const colors = useColors();
  const text = useRateText();
  const width = useContentWidth();

  const start = Math.min(...points.map((point) => point.start));
  const end = Math.max(...points.map((point) => point.end));
  const xOf = (at: number): number =>
    AXIS_WIDTH + ((at - start) / (end - start)) * (width - AXIS_WIDTH);
  const mostGames = Math.max(...points.map(played));

  const marks = points.map((point) => ({
    point,
    ...winInterval(point),
    x: xOf((point.start + point.end) / 2),
    y: yOf(winRate(point) ?? 0),
    half: Math.min((xOf(point.end) - xOf(point.start)) * 0.7, COLUMNS.widest) / 2,
    column: Math.max(1, (played(point) / mostGames) * COLUMNS.height),
  }));
  const inside = (reach: number): typeof marks =>
    marks.map((mark) => ({ ...mark, x: clamp(mark.x, { min: reach, max: width - reach }) }));
  const roomy = spacedOut(inside(REACH.rate), REACH.rate);
  const dateReach = REACH.dateLetter * Math.max(...points.map((point) => labelOf(point).length));
  const dateLabels = spacedOut(inside(dateReach), dateReach + SPACE.xs);
  const rateLabels = roomy.length === marks.length ? roomy : roomy.slice(-1);
  const small = { fontFamily: FONT.strong, fontSize: 12, fill: colors.muted };

  return (
    <Svg width={width} height={HEIGHT}>
      {GRID_RATES.map((rate) => (
        <G key={rate}>
          <Line
            x1={AXIS_WIDTH}
            x2={width}
            y1={yOf(rate)}
            y2={yOf(rate)}
            stroke={rate === 50 ? colors.edge : colors.rule}
            strokeDasharray={rate === 50 ? '4 4' : undefined}
          />
          <SvgText {...small} x={AXIS_WIDTH - 6} y={yOf(rate) + 4} textAnchor="end">
            {rate}
          </SvgText>
        </G>
      ))}
      {marks.map(({ point, x, low, high, half, column }) => (
        <G key={point.start}>
          <Rect
            x={x - half}
            y={yOf(high)}
            width={2 * half}
            height={yOf(low) - yOf(high)}
            fill={colors.accentInk}
            fillOpacity={0.16}
          />
          <Rect
            x={x - half}
            y={COLUMNS.bottom - column}
            width={2 * half}
            height={column}
            fill={colors.edge}
          />
        </G>
      ))}
      <Path
        d={`M${marks.map(({ x, y }) => `${x} ${y}`).join('L')}`}
        fill="none"
        stroke={colors.accentInk}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {marks.map(({ point, x, y, half }) => (
        <Circle key={point.start} cx={x} cy={y} r={Math.min(4, half)} fill={colors.accentInk} />
      ))}
      {rateLabels.map(({ point, x, y }) => (
        <SvgText
          key={point.start}
          x={x}
          y={y - 9}
          textAnchor="middle"
          fontFamily={FONT.condensed}
          fontSize={15}
          fill={colors.text}
        >
          {text.rate(point)}
        </SvgText>
      ))}
      {dateLabels.map(({ point, x }) => (
        <SvgText key={point.start} {...small} x={x} y={HEIGHT - 5} textAnchor="middle">
          {labelOf(point)}
        </SvgText>
      ))}
    </Svg>
  );
}
