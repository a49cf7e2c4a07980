const INK = '#181818';
const CAMERA_REASON = 'Jobsite uses the camera to photograph problems and finished work.';
const LOCATION_REASON = 'Jobsite shows where you are on the site plan and guides you to a ticket.';
const MAPS_KEYS = { android: process.env.GOOGLE_MAPS_ANDROID_KEY, ios: process.env.GOOGLE_MAPS_IOS_KEY };
const EML_TYPES = ['message/rfc822', 'application/octet-stream'];

module.exports = {
  name: 'Jobsite',
  slug: 'jobsite',
  scheme: 'jobsite',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  orientation: 'portrait',
  backgroundColor: INK,
  ios: {
    bundleIdentifier: process.env.APP_ID ?? 'app.jobsite.tickets',
    supportsTablet: true,
    infoPlist: {
      // Plain http reaches an IP address or a .local name; any other name needs https.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Jobsite connects to your company’s server when it is on the site’s network.',
    },
  },
  android: {
    package: process.env.APP_ID ?? 'app.jobsite.tickets',
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: INK },
    // A restored backup would bring the outbox back without the sign-in that it belongs to.
    allowBackup: false,
    permissions: ['android.permission.VIBRATE'],
    // The system's pickers hand over a photo or a file without these.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  extra: { hasMapsKey: { android: Boolean(MAPS_KEYS.android), ios: Boolean(MAPS_KEYS.ios) } },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: INK },
  experiments: process.env.JOBSITE_WEB_BASE ? { baseUrl: process.env.JOBSITE_WEB_BASE } : {},
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-localization',
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    // Android cannot allow plain http for local addresses alone. The app speaks it only to a server that is given so.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Jobsite attaches the photos and site plans that you choose.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never asked for, but the App Store refuses this library without the text.
        motionUsagePermission: 'Jobsite does not read your motion or fitness activity.',
      },
    ],
    [
      'expo-sharing',
      {
        ios: { enabled: true, activationRule: { supportsFileWithMaxCount: 50 } },
        android: { enabled: true, singleShareMimeTypes: EML_TYPES, multipleShareMimeTypes: EML_TYPES },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEYS.android, iosGoogleMapsApiKey: MAPS_KEYS.ios }],
  ],
};
