import { curveLinear } from 'd3-shape';
import { memo, useContext, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Circle } from 'react-native-svg';
import { LineChartDimensionsContext, LineChartPath, LineChart as Wagmi } from 'react-native-wagmi-charts';
import { SIDEWAYS_DRAG } from '../../platform/pointer';
import { useTheme } from '../controls/theme';
import { Drawing, LINE_WIDTH } from './drawing';
import { MARGIN, nearestTo, plotOf, thin, type Axis, type DatedValue, type Rule } from './plot';
import { useWidth } from './use-width';

/** wagmi keeps this much of its height for labels of its own, which are not used. */
const WAGMI_FOOT = 40;
const MOST_CORNERS = 120;
const NO_RULES: Rule[] = [];

/** wagmi hands its path to Reanimated, which in the web build never updates it. So each path is mounted afresh. */
const WagmiLine = memo(function WagmiLine(): ReactElement {
  const { path } = useContext(LineChartDimensionsContext);
  return <LineChartPath key={path} color={useTheme().accent} width={LINE_WIDTH} strokeLinejoin="round" />;
});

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

/** wagmi draws the line. Its cursor takes values to be evenly spaced, so touches are matched here. */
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
    const line = thin(plot.spots, MOST_CORNERS);
    const inPixels = {
      data: line.map(({ x, y }) => ({ timestamp: x, value: plot.height - y })),
      xDomain: [0, plot.width] as [number, number],
      yRange: { min: 0, max: plot.height },
    };
    return { plot, line, inPixels };
  }, [values, axis, rules, width, height]);

  const ringed = laid?.plot.spots[shown];
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    void (laid && onTouch(nearestTo(laid.plot.spots, nativeEvent.locationX - MARGIN.left)));

  return (
    <View accessible role="img" aria-label={label} testID="chart" style={{ height }} {...measuring}>
      {laid && (
        <Wagmi.Provider {...laid.inPixels}>
          <Wagmi
            absolute
            width={laid.plot.width}
            height={laid.plot.height + WAGMI_FOOT}
            yGutter={0}
            shape={curveLinear}
          >
            <Drawing plot={laid.plot} line={laid.line}>
              <WagmiLine />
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
          </Wagmi>
        </Wagmi.Provider>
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
