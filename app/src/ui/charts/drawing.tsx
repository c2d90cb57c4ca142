import { at } from '@pfra/core/at';
import { Fragment, memo, type ReactElement, type ReactNode } from 'react';
import Svg, { G, Line, Polygon, Text as Label } from 'react-native-svg';
import { NUMERAL_FONT } from '../../platform/fonts';
import { useTheme } from '../controls/theme';
import { Marks } from './marks';
import { MARGIN, type Plot, type Spot } from './plot';

export const LINE_WIDTH = 3;

/** For a polygon or a polyline. */
export const cornersOf = (spots: readonly Pick<Spot, 'x' | 'y'>[]): string =>
  spots.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');

const Backdrop = memo(function Backdrop({ plot, line }: Omit<DrawingProps, 'children'>): ReactElement {
  const palette = useTheme();
  const floor = [-1, 0].map((end) => ({ x: at(line, end).x, y: plot.height }));
  const rule = (y: number): object => ({ x1: 0, x2: plot.width, y1: y, y2: y });
  return (
    <>
      <Polygon points={cornersOf([...line, ...floor])} fill={palette.accentSoft} />
      {plot.ticks.map(({ y, label }) => (
        <Fragment key={label}>
          {!plot.rules.some((ruled) => ruled.y === y) && <Line {...rule(y)} stroke={palette.line} />}
          <Label
            x={-10}
            y={y + 4}
            textAnchor="end"
            fontFamily={NUMERAL_FONT}
            fontSize={11}
            fill={palette.muted}
          >
            {label}
          </Label>
        </Fragment>
      ))}
      {plot.rules.map(({ y, label, end }) => (
        <Fragment key={label}>
          <Line {...rule(y)} stroke={palette.outline} strokeDasharray="3 4" />
          <Label
            x={end === 'left' ? 0 : plot.width}
            y={y - 5}
            textAnchor={end === 'left' ? 'start' : 'end'}
            fontFamily="sans-serif"
            fontSize={11}
            fill={palette.muted}
          >
            {label}
          </Label>
        </Fragment>
      ))}
    </>
  );
});

interface DrawingProps {
  plot: Plot;
  /** The spots that the line passes through. */
  line: readonly Spot[];
  /** The line itself, which the caller draws so that this file needs no chart library. */
  children: ReactNode;
}

/** Everything in a chart but its line: the axis and rules under it, and the marks over it. */
export function Drawing({ plot, line, children }: DrawingProps): ReactElement {
  return (
    <Svg width={plot.width + MARGIN.left + MARGIN.right} height={plot.height + MARGIN.top + MARGIN.bottom}>
      <G transform={`translate(${MARGIN.left} ${MARGIN.top})`}>
        <Backdrop plot={plot} line={line} />
        {children}
        <Marks spots={plot.spots} />
      </G>
    </Svg>
  );
}
