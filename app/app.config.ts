import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { z } from 'zod';

const APP_ID = 'app.dewprint';
const LAVENDER = '#F5F2FF';

/** Expo sets NODE_ENV to `production` for an export and for a release build. */
const isRelease = process.env.NODE_ENV === 'production';

function apiUrl(): string {
  const address = z
    .url({ protocol: isRelease ? /^https$/ : /^https?$/ })
    .safeParse(process.env.DEWPRINT_API_URL);
  if (address.success) return address.data;
  throw new Error(
    'Set DEWPRINT_API_URL to the server’s address, which must be https for a release.',
  );
}

/** expo-notifications adds the push entitlement, which local reminders do not need. */
const withoutPush = (config: ExpoConfig) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

const cameraPermission =
  'Dewprint uses the camera to photograph labels and, if you wish, your skin for the journal.';

export default (): ExpoConfig =>
  withoutPush({
    name: 'Dewprint',
    slug: 'dewprint',
    scheme: 'dewprint',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    icon: './assets/icon.png',
    extra: { apiUrl: apiUrl() },
    ios: {
      bundleIdentifier: APP_ID,
      userInterfaceStyle: 'light',
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: LAVENDER },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // The photo picker needs no storage access. Writing stays, for the camera app on Android 9.
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/mark.png', imageWidth: 148, backgroundColor: LAVENDER },
      ],
      [
        'expo-camera',
        {
          cameraPermission,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission,
          photosPermission: 'Dewprint opens only the photos that you choose.',
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: '#6250C8' }],
      '@react-native-community/datetimepicker',
    ],
  });
