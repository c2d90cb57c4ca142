// A phone has Reanimated anyway. Here wagmi would fetch all of it to draw one path.
import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { ChartFrameProps, ChartLineProps } from './interfaces';

export const ChartFrame = ({ children }: ChartFrameProps): ReactNode => children;

export function ChartLine({ corners, color, width }: ChartLineProps): ReactElement {
  const path = `M${corners.map(({ x, y }) => `${x},${y}`).join('L')}`;
  return <Path d={path} fill="none" stroke={color} strokeWidth={width} strokeLinejoin="round" />;
}
