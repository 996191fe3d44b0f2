import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const env = process.env;
const name = env.APP_NAME || "Geocaching Blog Toolkit";
const identifier = env.APP_ID || "org.example.geocachingtoolkit";
// Without a key Android uses the drawn map.
const androidGoogleMapsApiKey = env.ANDROID_GOOGLE_MAPS_API_KEY || undefined;

const config: ExpoConfig = {
  name,
  slug: "geocaching-blog-toolkit",
  scheme: env.APP_SCHEME || "geotoolkit",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/brand/icon.png",
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    infoPlist: {},
  },
  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: "./assets/brand/adaptive-icon.png",
      monochromeImage: "./assets/brand/adaptive-icon.png",
      backgroundColor: "#2563EB",
    },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: { output: "single", favicon: "./assets/brand/favicon.png" },
  plugins: [
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/brand/splash.png",
        imageWidth: 140,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#0B0F14" },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your position is used to play cartridges on the map and in the coordinate tools. It stays on this device.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { hasAndroidMapsKey: androidGoogleMapsApiKey !== undefined },
};

export default config;
