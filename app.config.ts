import type { ExpoConfig } from "expo/config";

const APP_ID = "app.dearlater";
const BACKGROUND_COLORS = { light: "#F5F1F3", dark: "#16131C" };

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const PERMISSION_PURPOSES = {
  camera: "Dear Later uses the camera to add photos and videos to your letters and check-ins.",
  microphone: "Dear Later uses the microphone to record your voice into a letter.",
  photos: "Dear Later opens the photos and videos that you choose for a letter or a check-in.",
  savePhotos: "Dear Later saves a photo or video to your library when you ask it to.",
  location: "Dear Later uses your position only when you add it to a check-in.",
  faceId: "Dear Later uses Face ID to keep your journal locked.",
  localNetwork: "Dear Later connects to a WebDAV server on your network to store your backups.",
};

/** The required-reason APIs that the app and its libraries call, with Apple's reason codes. */
const ACCESSED_API_REASONS = {
  DiskSpace: ["E174.1", "85F4.1"],
  FileTimestamp: ["C617.1", "3B52.1"],
  SystemBootTime: ["35F9.1"],
  UserDefaults: ["CA92.1"],
};

const config: ExpoConfig = {
  name: "Dear Later",
  slug: "dear-later",
  scheme: "dearlater",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: PERMISSION_PURPOSES.localNetwork,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([name, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: BACKGROUND_COLORS.light,
    },
    // The template and the libraries' manifests declare these. The system pickers need none.
    blockedPermissions: [
      "android.permission.READ_MEDIA_AUDIO",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.READ_MEDIA_VIDEO",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  plugins: [
    // A plugin's changes apply after those of the plugins below it, so this one is first.
    "./plugins/withNativeProjectFixes.js",
    "expo-router",
    "expo-font",
    // The app is in English, so its layout is not mirrored on a right-to-left phone.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 180,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: "./assets/splash-icon.png", backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    [
      "expo-build-properties",
      {
        // Android cannot allow cleartext by address range; the app refuses it for public hosts.
        android: { usesCleartextTraffic: true },
        // With the inspector on, a 401 response is reported to hang in development builds.
        ios: { networkInspector: false },
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#AE3444" }],
    [
      "expo-image-picker",
      {
        cameraPermission: PERMISSION_PURPOSES.camera,
        microphonePermission: PERMISSION_PURPOSES.microphone,
        photosPermission: PERMISSION_PURPOSES.photos,
      },
    ],
    [
      "expo-media-library",
      {
        photosPermission: PERMISSION_PURPOSES.photos,
        savePhotosPermission: PERMISSION_PURPOSES.savePhotos,
        granularPermissions: [],
      },
    ],
    [
      "expo-audio",
      {
        microphonePermission: PERMISSION_PURPOSES.microphone,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: PERMISSION_PURPOSES.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: PERMISSION_PURPOSES.faceId }],
    ["expo-local-authentication", { faceIDPermission: PERMISSION_PURPOSES.faceId }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
    ["react-native-cloud-storage", { iCloudContainerIdentifier: `iCloud.${APP_ID}` }],
  ],
  experiments: { typedRoutes: true },
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default config;
