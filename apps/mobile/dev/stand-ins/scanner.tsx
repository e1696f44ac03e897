import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraPreviewProps, Scanner } from '@/services';

import { createPreviewPermission } from './permission';

/** Pasting text into the page stands in for holding a barcode to the camera. */
function CameraPreview({ isTorchOn, onScan }: CameraPreviewProps) {
  useEffect(() => {
    const scanPastedText = (event: ClipboardEvent) => onScan(event.clipboardData?.getData('text') ?? '');
    document.addEventListener('paste', scanPastedText);
    return () => document.removeEventListener('paste', scanPastedText);
  }, [onScan]);
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: isTorchOn ? '#7E9274' : '#4B5B46' }]} />;
}

export const scanner: Scanner = { ...createPreviewPermission('camera'), CameraPreview };
