import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { scalable } from '../../platform/fonts';
import { LAYOUT } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { themedStyles, useTheme } from '../../ui/controls/theme';
import { RADIUS, SPACE } from '../../ui/controls/tokens';
import type { Scene } from './scenes';

export function Drawing({ scene }: { scene: Scene }): ReactElement {
  const styles = useStyles();
  const { text, outline, accent, accentText, well, bad } = useTheme();
  const { body, transform, guide, props, ring, wrong } = scene;
  return (
    <View style={styles.card}>
      <View accessible role="img" aria-label={scene.description} style={styles.stage}>
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 140 84">
          {!scene.fromAbove && <Path d="M4 78.7h132" stroke={outline} strokeWidth={1.4} />}
          {props && <Path d={props} fill={accent} />}
          {guide && <Path d={guide} stroke={accentText} strokeDasharray="3 3" />}
          <G transform={transform}>
            {body.far !== '' && <Path d={body.far} fill={outline} />}
            <Path d={body.trunk} fill={text} />
            <Path d={body.arms} stroke={well} strokeWidth={1.8} strokeLinejoin="round" />
            <Path d={body.arms} fill={accent} />
          </G>
          {ring && (
            <Circle
              cx={ring[0]}
              cy={ring[1]}
              r={8}
              fill="none"
              stroke={wrong ? bad : accentText}
              strokeWidth={1.5}
            />
          )}
          {wrong && <Path d="M120 8l11 11m0-11l-11 11" stroke={bad} strokeWidth={3} strokeLinecap="round" />}
        </Svg>
      </View>
      <Text variant="hint" tone={wrong ? 'bad' : 'text'} style={LAYOUT.centred}>
        {scene.caption}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: scalable(128),
    gap: SPACE.xs,
    padding: SPACE.xs,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS,
    backgroundColor: palette.well,
  },
  stage: { width: '100%', aspectRatio: 140 / 84 },
}));
