import type { ComponentType } from 'react';

import type { PermissionStatus } from './system';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called for every frame in which a Code 128 or QR code is visible. */
  onScan: (content: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface Scanner {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}
