import { View } from 'react-native';

import type { CameraPreviewProps } from '@/services';

import { createFakePermission } from './permission';

/** A test scans with `fireEvent(screen.getByTestId('camera'), 'scan', content)`. */
export function createFakeScanner() {
  return {
    ...createFakePermission(),
    CameraPreview: (props: CameraPreviewProps) => <View testID="camera" {...props} />,
  };
}
