import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function buildConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error(
      `A release build requires EXPO_PUBLIC_API_URL to be an https:// address; got "${apiUrl}".`,
    );
  }
  const mapOptions = { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY };
  // This plugin uploads source maps during a native build, which fails without Sentry credentials.
  const sentryPlugins = process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : [];
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', mapOptions], ...sentryPlugins],
  };
}
