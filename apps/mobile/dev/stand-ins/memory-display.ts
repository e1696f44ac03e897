import type { Display } from '@/services';

/** Records what a phone's display would do. */
export function createMemoryDisplay() {
  const state = { brightness: 0.3, isKeptAwake: false };
  const setBrightness = async (level: number) => void (state.brightness = level);
  const display: Display = {
    getBrightness: async () => state.brightness,
    setBrightness,
    restoreBrightness: setBrightness,
    setKeepAwake: async (isKeptAwake) => void (state.isKeptAwake = isKeptAwake),
  };
  return { ...display, state };
}
