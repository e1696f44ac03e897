import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, Scanner } from '../scanner';
import { toPermissionStatus, toRequestedPermissionStatus } from './permission';

function CameraPreview({ isTorchOn, onScan, onError }: CameraPreviewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['code128', 'qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const scanner: Scanner = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toRequestedPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  CameraPreview,
};
