import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraProps } from './interfaces';

export function Camera({ onCode, onFault }: CameraProps): ReactElement | null {
  const [permission] = useCameraPermissions({ request: true });
  const refused = permission?.granted === false;
  useEffect(() => {
    if (refused) onFault('refused');
  }, [refused, onFault]);
  return permission?.granted ? (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={() => onFault('missing')}
    />
  ) : null;
}
