import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Circle } from 'react-native-svg';
import { ChartFrame, ChartLine } from '../../platform/chart-line';
import { SIDEWAYS_DRAG } from '../../platform/pointer';
import { useTheme } from '../controls/theme';
import { Drawing, LINE_WIDTH } from './drawing';
import { MARGIN, nearestTo, plotOf, thin, type Axis, type DatedValue, type Rule } from './plot';
import { useWidth } from './use-width';

const MOST_CORNERS = 120;
const NO_RULES: Rule[] = [];

export interface LineChartProps {
  /** Oldest first. These three are laid out again whenever one of them is a new object. */
  values: readonly DatedValue[];
  axis: Axis;
  rules?: readonly Rule[];
  height: number;
  /** The chart in words. */
  label: string;
  /** The index of the value to ring. */
  shown: number;
  onTouch(index: number): void;
}

/** wagmi's cursor takes values to be evenly spaced, so touches are matched here. */
export function LineChart({
  values,
  axis,
  rules = NO_RULES,
  height,
  label,
  shown,
  onTouch,
}: LineChartProps): ReactElement {
  const palette = useTheme();
  const [width, measuring] = useWidth();
  const laid = useMemo(() => {
    if (width <= MARGIN.left + MARGIN.right) return null;
    const plot = plotOf(values, axis, rules, { width, height });
    return { plot, line: thin(plot.spots, MOST_CORNERS) };
  }, [values, axis, rules, width, height]);

  const ringed = laid?.plot.spots[shown];
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    void (laid && onTouch(nearestTo(laid.plot.spots, nativeEvent.locationX - MARGIN.left)));

  return (
    <View accessible role="img" aria-label={label} testID="chart" style={{ height }} {...measuring}>
      {laid && (
        <ChartFrame corners={laid.line} width={laid.plot.width} height={laid.plot.height}>
          <Drawing plot={laid.plot} line={laid.line}>
            <ChartLine corners={laid.line} color={palette.accent} width={LINE_WIDTH} />
            {ringed && (
              <Circle
                cx={ringed.x}
                cy={ringed.y}
                r={9}
                fill={palette.panel}
                stroke={palette.text}
                strokeWidth={2}
              />
            )}
          </Drawing>
        </ChartFrame>
      )}
      <View
        style={[StyleSheet.absoluteFill, SIDEWAYS_DRAG]}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
      />
    </View>
  );
}
