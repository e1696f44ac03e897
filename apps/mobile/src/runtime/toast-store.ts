import { createStore } from 'zustand';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastState {
  toast: { message: string; action?: ToastAction } | null;
  showToast: (message: string, action?: ToastAction) => void;
  dismissToast: () => void;
}

export function createToastStore() {
  return createStore<ToastState>((setState) => ({
    toast: null,
    showToast: (message, action) => setState({ toast: { message, action } }),
    dismissToast: () => setState({ toast: null }),
  }));
}
