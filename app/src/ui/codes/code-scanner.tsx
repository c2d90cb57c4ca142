import { createFrameReader, type Scan } from '@pfra/core/codes/frames';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Camera } from '../../platform/camera';
import type { CameraFault } from '../../platform/interfaces';
import { Button } from '../controls/button';
import { LAYOUT, Stack } from '../controls/layout';
import { Notice } from '../controls/notice';
import { PointsBar } from '../controls/points-bar';
import { Text } from '../controls/text';
import { RADIUS, SLAB } from '../controls/tokens';

const FAULTS: Record<CameraFault, string> = {
  refused:
    'The camera is not allowed for this app. Allow it in the device’s settings, or use a file instead.',
  missing: 'The camera could not be opened. Close any other app that uses it, or use a file instead.',
};

function describe(scan: Scan | null): string {
  if (!scan) return 'Point the camera at the code on the other phone.';
  if (scan.kind === 'partial') return `Hold still: ${scan.read} of ${scan.count} parts read`;
  if (scan.kind === 'newer') return 'That code is from a newer version. Update this app to read it.';
  return scan.kind === 'whole' ? 'The code was read.' : 'That code is not from this app.';
}

/** Reads what another phone's CodeDisplay shows, once. Mounting it asks for the camera, so do that only on a tap. */
export function CodeScanner({ onText }: { onText(text: string): void }): ReactElement {
  const [read] = useState(createFrameReader);
  const [scan, setScan] = useState<Scan | null>(null);
  const [fault, setFault] = useState<CameraFault | null>(null);
  const done = useRef(false);
  const inView = useIsFocused();
  function seen(code: string): void {
    if (done.current) return;
    const now = read(code);
    setScan(now);
    done.current = now.kind === 'whole';
    if (now.kind === 'whole') onText(now.text);
  }
  if (fault)
    return (
      <Notice kind="error" text={FAULTS[fault]}>
        <Button kind="link" label="Try again" onPress={() => setFault(null)} />
      </Notice>
    );
  return (
    <Stack>
      <View style={styles.finder}>
        {inView && scan?.kind !== 'whole' && <Camera onCode={seen} onFault={setFault} />}
      </View>
      <PointsBar share={scan?.kind === 'partial' ? scan.read / scan.count : Number(scan?.kind === 'whole')} />
      <Text variant="label" testID="scan-status" style={LAYOUT.centred}>
        {describe(scan)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  finder: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: SLAB.ground,
  },
});
