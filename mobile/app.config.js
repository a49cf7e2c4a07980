const INK = '#181818';
const CAMERA_REASON = 'Jobsite uses the camera to photograph problems and finished work.';
const EML_TYPES = ['message/rfc822', 'application/octet-stream'];

module.exports = {
  name: 'Jobsite',
  slug: 'jobsite',
  scheme: 'jobsite',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: process.env.APP_ID ?? 'app.jobsite.tickets', supportsTablet: true },
  android: {
    package: process.env.APP_ID ?? 'app.jobsite.tickets',
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: INK },
    // A restored backup would bring the outbox back without the sign-in that it belongs to.
    allowBackup: false,
    permissions: ['android.permission.VIBRATE'],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: INK },
  experiments: process.env.JOBSITE_WEB_BASE ? { baseUrl: process.env.JOBSITE_WEB_BASE } : {},
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-localization',
    'expo-secure-store',
    'expo-sqlite',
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
      { locationWhenInUsePermission: 'Jobsite shows where you are on the site plan and guides you to a ticket.' },
    ],
    [
      'expo-sharing',
      {
        ios: { enabled: true, activationRule: { supportsFileWithMaxCount: 50 } },
        android: { enabled: true, singleShareMimeTypes: EML_TYPES, multipleShareMimeTypes: EML_TYPES },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
};
