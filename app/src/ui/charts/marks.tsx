import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../controls/theme';
import { thin, type Mark, type Spot } from './plot';

/** Beyond this many, plain dots would hide the line, and the other marks are drawn small. */
const CROWD = 40;

const circle = (r: number): string => `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const OUTLINES: Record<Mark, (r: number) => string> = {
  dot: circle,
  ring: circle,
  cross: (r) => `m${-r} ${-r}l${2 * r} ${2 * r}m0 ${-2 * r}l${-2 * r} ${2 * r}`,
  diamond: (r) => `m0 ${-r}l${r} ${r}l${-r} ${r}l${-r} ${-r}z`,
};

/** One path for each shape, however many spots there are. */
export const Marks = memo(function Marks({ spots }: { spots: readonly Spot[] }): ReactElement {
  const palette = useTheme();
  // Rings are the lesser marks. They never crowd the others out, and of many only the highs and lows are drawn.
  const rings = spots.filter(({ mark }) => mark === 'ring');
  const size = spots.length - rings.length > CROWD ? 0.6 : 1;
  const draw = (mark: Mark, radius: number, fill: string, stroke: string, strokeWidth: number) => {
    const outline = OUTLINES[mark](radius * size);
    const d = (mark === 'ring' ? thin(rings, CROWD) : spots.filter((spot) => spot.mark === mark))
      .map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}${outline}`)
      .join('');
    return (
      d !== '' && (
        <Path
          testID={`marks-${mark}`}
          strokeLinecap="round"
          {...{ d, fill, stroke }}
          strokeWidth={strokeWidth * size}
        />
      )
    );
  };
  return (
    <>
      {draw('ring', 3, palette.panel, palette.accentText, 1.5)}
      {size === 1 && draw('dot', 4.5, palette.text, palette.panel, 1.5)}
      {draw('diamond', 5.5, palette.panel, palette.text, 2)}
      {draw('cross', 4.5, 'none', palette.bad, 3)}
    </>
  );
});

/** One mark by itself, for a key. */
export function MarkSample({ mark }: { mark: Mark }): ReactElement {
  return (
    <Svg aria-hidden width={14} height={14}>
      <Marks spots={[{ x: 7, y: 7, mark }]} />
    </Svg>
  );
}
