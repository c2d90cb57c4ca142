import { act, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { files } from 'expo-file-system';
import { Linking } from 'react-native';
import { framesOf } from '../../../core/src/codes/frames';
import parcel from '../../../core/test/fixtures/hand-over-v1.json';
import { launch, pass, press, sees, shows } from './drive';

const open = (path) =>
  act(async () => {
    for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url: `pfra://${path}` });
  });
const camera = () => screen.UNSAFE_queryByType('CameraView');

test('a test is scanned, added, and handed on as a code and a file', async () => {
  await launch();
  await open('receive');
  await sees('Take a test from another phone');
  expect(useCameraPermissions).not.toHaveBeenCalled();
  await press('Scan a code');
  for (const data of framesOf(JSON.stringify(parcel)))
    await act(async () => camera().props.onBarcodeScanned({ data }));
  await shows('change-count', '2');
  expect(camera()).toBeNull();
  await press('Add this test');
  await sees('The test is on this phone');

  await open('groups/test/hand-over');
  expect(await screen.findByRole('img', { name: 'Code for Flight test' })).toBeOnTheScreen();
  await press('Send as a file');
  await pass(0);
  expect(JSON.parse(files.get('cache/Sent/pfra-hand-over-2027-01-06.json'))).toEqual(parcel);
});
