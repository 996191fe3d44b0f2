import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";
import { version } from "./package.json";

const env = process.env;
const name = env.APP_NAME || "Geocaching Blog Toolkit";
const identifier = env.APP_ID || "org.example.geocachingtoolkit";
// Without a key Android uses the drawn map.
const androidGoogleMapsApiKey = env.ANDROID_GOOGLE_MAPS_API_KEY || undefined;

// No type is registered for .gwc files, so we name one.
const cartridgeType = `${identifier}.gwc`;
const opensFiles = { action: "VIEW", category: ["DEFAULT", "BROWSABLE"] };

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
    infoPlist: {
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: cartridgeType,
          UTTypeDescription: "Game cartridge",
          UTTypeConformsTo: ["public.data"],
          UTTypeTagSpecification: { "public.filename-extension": ["gwc"] },
        },
      ],
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "Game cartridge",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: [cartridgeType],
        },
      ],
      // iOS then hands over a copy.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: identifier,
    // Saves hold the trail that was walked, and personal data stays on the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/brand/adaptive-icon.png",
      monochromeImage: "./assets/brand/adaptive-icon.png",
      backgroundColor: "#2563EB",
    },
    intentFilters: [
      // An address from Downloads or mail has no file name, and an unknown extension gets this type.
      { ...opensFiles, data: [{ scheme: "content", mimeType: "application/octet-stream" }] },
      {
        ...opensFiles,
        // A pattern stops at the first dot it meets, so each number of dots in the path needs its own.
        data: [0, 1, 2, 3].map((dots) => ({
          scheme: "content",
          host: "*",
          mimeType: "*/*",
          pathPattern: `${".*\\\\.".repeat(dots + 1)}gwc`,
        })),
      },
    ],
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.RECEIVE_BOOT_COMPLETED",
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
    [
      "expo-audio",
      {
        microphonePermission:
          "The Morse decoder listens through the microphone. The sound stays on this device and is never saved.",
        enableBackgroundPlayback: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/brand/adaptive-icon.png", color: "#2563EB" }],
    [
      "expo-calendar",
      {
        calendarPermission:
          "Souvenirs that you choose are added to your calendar, and can be opened there again.",
        remindersPermission: false,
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

// Notifications are local, so the push entitlement that their plugin adds would only complicate signing.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults["aps-environment"];
  return entitlements;
});
