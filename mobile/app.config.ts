import type { ExpoConfig } from "expo/config";

const NAVY = "#0F2A42";
const CAMERA_PERMISSION = "Dayrig uses the camera for job photos and your business logo.";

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
  },
  android: {
    package: "app.dayrig",
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: NAVY },
  },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-localization",
    "@react-native-community/datetimepicker",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 120, backgroundColor: NAVY }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: NAVY, defaultChannel: "default" }],
    ["expo-camera", { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false }],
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
