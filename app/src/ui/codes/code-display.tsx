import { at } from '@pfra/core/at';
import { framesOf } from '@pfra/core/codes/frames';
import encodeQR from 'qr';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { keepAwake } from '../../platform/keep-awake';
import { LAYOUT, Stack } from '../controls/layout';
import { Notice } from '../controls/notice';
import { Text } from '../controls/text';
import { LIGHT, SLAB } from '../controls/tokens';

/** A camera takes several pictures of each. */
const FRAME_MS = 160;

/** Each row's runs of dark modules, as rectangles. */
const pathOf = (modules: boolean[][]): string =>
  modules
    .flatMap((row, y) =>
      [...row.map(Number).join('').matchAll(/1+/g)].map(
        ({ index, 0: { length } }) => `M${index} ${y}h${length}v1h-${length}z`,
      ),
    )
    .join('');

function Frames({ frames, label }: { frames: string[]; label: string }): ReactElement {
  const [turn, setTurn] = useState(0);
  const count = frames.length;
  useEffect(keepAwake, []);
  useEffect(() => {
    if (count === 1) return;
    const timer = setInterval(() => setTurn((last) => last + 1), FRAME_MS);
    return () => clearInterval(timer);
  }, [count]);
  const modules = encodeQR(at(frames, turn % count), 'raw', { border: 4 });
  return (
    <Stack gap="xs">
      <View accessible role="img" aria-label={label} testID="code" style={styles.code}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${modules.length} ${modules.length}`}>
          <Path d={pathOf(modules)} fill={SLAB.ground} />
        </Svg>
      </View>
      {count > 1 && (
        <Text variant="small" tone="muted" style={LAYOUT.centred}>
          {`The code is in ${count} parts. Hold still until the other phone has read them all.`}
        </Text>
      )}
    </Stack>
  );
}

/** Shows a text to another phone's CodeScanner. It is dark on white in both themes, as cameras expect. */
export function CodeDisplay({ text, label }: { text: string; label: string }): ReactElement {
  const frames = useMemo(() => framesOf(text), [text]);
  return frames ? (
    <Frames frames={frames} label={label} />
  ) : (
    <Notice kind="warning" text="This is too much for a code. Send it as a file instead." />
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', width: '100%', maxWidth: 420, aspectRatio: 1, backgroundColor: LIGHT.panel },
});
