import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** A Modal would otherwise cover the screen that a notification tap or a link opens. */
export function useCloseOnBlur(onClose: () => void): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);
}
