import { curveLinear } from 'd3-shape';
import { useContext, useMemo, type ReactElement } from 'react';
import { LineChartDimensionsContext, LineChartPath, LineChart as Wagmi } from 'react-native-wagmi-charts';
import type { ChartFrameProps, ChartLineProps } from './interfaces';

/** wagmi keeps this much of its height for labels of its own, which are not used. */
const WAGMI_FOOT = 40;

export function ChartFrame({ corners, width, height, children }: ChartFrameProps): ReactElement {
  const inPixels = useMemo(
    () => ({
      data: corners.map(({ x, y }) => ({ timestamp: x, value: height - y })),
      xDomain: [0, width] as [number, number],
      yRange: { min: 0, max: height },
    }),
    [corners, width, height],
  );
  return (
    <Wagmi.Provider {...inPixels}>
      <Wagmi absolute width={width} height={height + WAGMI_FOOT} yGutter={0} shape={curveLinear}>
        {children}
      </Wagmi>
    </Wagmi.Provider>
  );
}

/** wagmi would slide from the last path, and so leave the marks for a moment. Each path is mounted afresh. */
export function ChartLine({ color, width }: ChartLineProps): ReactElement {
  const { path } = useContext(LineChartDimensionsContext);
  return <LineChartPath key={path} color={color} width={width} strokeLinejoin="round" />;
}
