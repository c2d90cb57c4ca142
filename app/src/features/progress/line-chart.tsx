import { at } from '@pfra/core/at';
import { formatDate } from '@pfra/core/dates';
import { nearestTo, thin, type Point } from '@pfra/core/records/series';
import { curveLinear } from 'd3-shape';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line, Text as Label } from 'react-native-svg';
import { LineChart as Wagmi } from 'react-native-wagmi-charts';
import { SIDEWAYS_DRAG } from '../../platform/pointer';
import { Row } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { useTheme } from '../../ui/controls/theme';

const LEFT = 30;
const RIGHT = 8;
const GUTTER = 10;
/** wagmi keeps this much of its height for labels of its own, which are not used. */
const WAGMI_FOOT = 40;
const MOST_POINTS = 120;
const MOST_DOTS = 40;

interface LineChartProps {
  series: Point[];
  /** The top of the scale, and the levels to rule, in tenths. */
  maxTenths: number;
  rules: number[];
  height: number;
  /** The chart in words. */
  label: string;
  shown: Point;
  onTouch(point: Point): void;
}

/** wagmi draws the line. Its cursor takes points to be evenly spaced, so touches are matched by date here. */
export function LineChart({
  series,
  maxTenths,
  rules,
  height,
  label,
  shown,
  onTouch,
}: LineChartProps): ReactElement {
  const palette = useTheme();
  const [frameWidth, setFrameWidth] = useState(0);
  const { points, data, xDomain, yRange } = useMemo(() => {
    const kept = thin(series, MOST_POINTS);
    const [first, last] = [at(series, 0).day, at(series, -1).day];
    const lowest = Math.min(...rules, ...kept.map(({ tenths }) => tenths));
    return {
      points: kept,
      data: kept.map(({ day, tenths }) => ({ timestamp: day, value: tenths })),
      xDomain: (first === last ? [first - 1, last + 1] : [first, last]) as [number, number],
      yRange: { min: Math.max(0, lowest - maxTenths / 20), max: maxTenths },
    };
  }, [series, rules, maxTenths]);

  const width = frameWidth - LEFT - RIGHT;
  const days = xDomain[1] - xDomain[0];
  const x = (day: number): number => LEFT + ((day - xDomain[0]) / days) * width;
  const y = (tenths: number): number =>
    GUTTER + ((yRange.max - tenths) / (yRange.max - yRange.min)) * (height - 2 * GUTTER);
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    onTouch(nearestTo(series, xDomain[0] + ((nativeEvent.locationX - LEFT) / width) * days));

  return (
    <View accessible role="img" aria-label={label} testID="chart">
      <View style={{ height }} onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <>
            <View style={[styles.line, { height }]}>
              <Wagmi.Provider data={data} xDomain={xDomain} yRange={yRange}>
                <Wagmi width={width} height={height + WAGMI_FOOT} yGutter={GUTTER} shape={curveLinear}>
                  <Wagmi.Path
                    color={palette.accent}
                    width={3}
                    showInactivePath={false}
                    pathProps={{ isTransitionEnabled: false }}
                  />
                </Wagmi>
              </Wagmi.Provider>
            </View>
            <Svg width={frameWidth} height={height} style={styles.above}>
              {[...rules, maxTenths].map((tenths) => (
                <G key={tenths}>
                  <Line
                    x1={LEFT}
                    x2={frameWidth}
                    y1={y(tenths)}
                    y2={y(tenths)}
                    stroke={tenths === maxTenths ? palette.line : palette.outline}
                    strokeDasharray={tenths === maxTenths ? undefined : '3 4'}
                  />
                  <Label
                    x={LEFT - 8}
                    y={y(tenths) + 4}
                    textAnchor="end"
                    fontFamily="sans-serif"
                    fontSize={11}
                    fill={palette.muted}
                  >
                    {tenths / 10}
                  </Label>
                </G>
              ))}
              {points.length <= MOST_DOTS &&
                points.map(({ day, tenths }, index) => (
                  <Circle key={index} cx={x(day)} cy={y(tenths)} r={3.5} fill={palette.accentText} />
                ))}
              <Circle
                cx={x(shown.day)}
                cy={y(shown.tenths)}
                r={6}
                fill={palette.panel}
                stroke={palette.text}
                strokeWidth={2.5}
              />
            </Svg>
            <View
              style={[StyleSheet.absoluteFill, SIDEWAYS_DRAG]}
              onStartShouldSetResponder={() => true}
              onResponderGrant={touch}
              onResponderMove={touch}
            />
          </>
        )}
      </View>
      <Row wrap style={styles.dates}>
        {[0, -1].map((index) => (
          <Text key={index} variant="caption" tone="muted">
            {formatDate(at(series, index).date)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: LEFT, overflow: 'hidden' },
  above: { position: 'absolute' },
  dates: { justifyContent: 'space-between', paddingLeft: LEFT },
});
