import type { ExpoConfig } from "expo/config";

const NAVY = "#0F2A42";
const CAMERA_PERMISSION = "Dayrig uses the camera for job photos and your business logo.";

// Expo sets NODE_ENV to production when it bundles a release, whether EAS, Xcode or Gradle started it.
if (process.env.NODE_ENV === "production" && !process.env.API_URL?.startsWith("https://")) {
  throw new Error(`API_URL must start with https:// in a release build, but is ${process.env.API_URL}.`);
}

const config: ExpoConfig = {
  name: "Dayrig",
  slug: "dayrig",
  version: "1.0.0",
  scheme: "dayrig",
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: "app.dayrig",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Expo's fallback Info.plist allows plain http to any host. Development needs it only on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: "app.dayrig",
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: NAVY },
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it to open the camera before Android 10.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-font",
    ["expo-localization", { supportsRTL: false }],
    "@react-native-community/datetimepicker",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 120, backgroundColor: NAVY }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: NAVY, defaultChannel: "default" }],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Dayrig uses the photos you choose for jobs and your business logo.",
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Dayrig shows where you are on the map and how far each job is.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The App Store rejects a build without this text, because expo-location links Core Motion.
        motionUsagePermission: "Dayrig doesn't read or store your motion activity.",
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    devApiPort: process.env.API_PORT ?? "8000",
    mapboxToken: process.env.MAPBOX_TOKEN,
    hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY),
  },
};

export default config;
