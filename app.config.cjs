const path = require("node:path");

const GREEN = "#1E6B52";
const CAMERA_USE = "Pennywren uses the camera to take puzzle photos and to scan your diary key.";
const PHOTO_USE = "Pennywren turns the photo you pick into a jigsaw.";

// Whole paths, because dev/ shares this config from a folder of its own.
const asset = (name) => path.join(__dirname, "assets", `${name}.png`);

const { GOOGLE_IOS_URL_SCHEME, GOOGLE_SERVICES_FILE } = process.env;

module.exports = {
  name: "Pennywren",
  slug: "pennywren",
  description: "Children tick off their own routines. You just say well done.",
  scheme: "pennywren",
  version: "1.0.0",
  platforms: ["ios", "android", "web"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: asset("icon"),
  ios: {
    bundleIdentifier: "app.pennywren",
    supportsTablet: true,
    usesAppleSignIn: true,
  },
  android: {
    package: "app.pennywren",
    adaptiveIcon: {
      foregroundImage: asset("adaptive-icon"),
      monochromeImage: asset("monochrome-icon"),
      backgroundColor: GREEN,
    },
    googleServicesFile: GOOGLE_SERVICES_FILE,
    // A restored backup would bring another device's id and outbox along.
    allowBackup: false,
    permissions: ["SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { bundler: "metro", output: "single", favicon: asset("favicon") },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: asset("splash"),
        imageWidth: 160,
        backgroundColor: "#FBF7F0",
        dark: { backgroundColor: "#171513" },
      },
    ],
    ["expo-notifications", { icon: asset("notification-icon"), color: GREEN }],
    [
      "expo-image-picker",
      { photosPermission: PHOTO_USE, cameraPermission: CAMERA_USE, microphonePermission: false },
    ],
    [
      "expo-camera",
      { cameraPermission: CAMERA_USE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-apple-authentication",
    "expo-localization",
    "@sentry/react-native/expo",
    ...(GOOGLE_IOS_URL_SCHEME
      ? [["@react-native-google-signin/google-signin", { iosUrlScheme: GOOGLE_IOS_URL_SCHEME }]]
      : []),
  ],
};
