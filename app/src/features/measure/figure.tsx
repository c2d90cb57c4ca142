import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as Label } from 'react-native-svg';
import { useTheme } from '../../ui/controls/theme';

const FONT = { fontFamily: 'sans-serif', fontSize: 13 };

function Drawing({ label, children }: { label: string; children: ReactElement }): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 300 180">
        {children}
      </Svg>
    </View>
  );
}

export function HeightFigure(): ReactElement {
  const { well, outline, accent, text } = useTheme();
  return (
    <Drawing label="A person stands straight beside a wall scale, with a level bar on the top of the head.">
      <G>
        <G fill={well} stroke={outline} strokeWidth={2} strokeLinejoin="round">
          <Circle cx={120} cy={31} r={13} />
          <Path d="M108 48h24q11 0 12 12l2 46q-4 5-8 0l-3-40-1 104h-11l-3-62-3 62h-11l-1-104-3 40q-4 5-8 0l2-46q1-12 12-12z" />
        </G>
        <G stroke={outline} strokeWidth={2}>
          <Path d="M70 4v167M50 171h130" fill="none" />
          {[31, 45, 59, 73, 87, 101, 115, 129, 143, 157].map((y, index) => (
            <Line key={y} x1={70} x2={index % 2 ? 80 : 76} y1={y} y2={y} />
          ))}
        </G>
        <Rect x={66} y={11} width={84} height={6} rx={1} fill={accent} />
        <G fill={text} {...FONT}>
          <Label x={162} y={19}>
            Top of the head
          </Label>
          <Label x={162} y={46}>
            Chin level
          </Label>
          <Label x={162} y={162}>
            No shoes
          </Label>
        </G>
      </G>
    </Drawing>
  );
}

export function WaistFigure(): ReactElement {
  const { well, outline, accent, onAccent, text, muted } = useTheme();
  return (
    <Drawing label="A torso with the tape level, halfway between the lowest rib and the top of the hip bone.">
      <G>
        <Path
          d="M84 4v10q-4 8-40 14-10 3-10 16l14 6q3 32 10 56 1 12-6 34-4 16-4 36h100q0-20-4-36-7-22-6-34 7-24 10-56l14-6q0-13-10-16-36-6-40-14V4z"
          fill={well}
          stroke={outline}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <G fill="none" stroke={outline} strokeWidth={2} strokeLinecap="round">
          <Path d="M92 48q-12 10-32 8M104 48q12 10 32 8M91 59q-10 12-29 11M105 59q10 12 29 11M89 70q-8 13-24 13M107 70q8 13 24 13" />
          <Path d="M62 140q3-10 12-9t14 18M134 140q-3-10-12-9t-14 18" />
          <Path d="M136 83h36M130 131h42" strokeDasharray="2 5" />
        </G>
        <Rect x={55} y={101} width={86} height={12} rx={2} fill={accent} />
        <Path d="M64 101v5m10-5v5m10-5v5m10-5v5m10-5v5m10-5v5m10-5v5m10-5v5" stroke={onAccent} />
        <Line x1={141} x2={172} y1={107} y2={107} stroke={accent} strokeWidth={2} />
        <G fill={muted} {...FONT}>
          <Label x={178} y={87}>
            Lowest rib
          </Label>
          <Label x={178} y={111} fill={text} fontWeight="bold">
            Tape: halfway
          </Label>
          <Label x={178} y={135}>
            Top of hip bone
          </Label>
        </G>
      </G>
    </Drawing>
  );
}

const styles = StyleSheet.create({ frame: { height: 180 } });
