const z = require("zod");

const { version } = require("./package.json");

const BACKGROUND_COLOR = "#060A18";
const NOTIFICATION_COLOR = "#4C53EE";
const LANGUAGES = ["he", "ar", "en", "ru"];

const environmentSchema = z.object({
  KAVLI_API_URL: z.url({ protocol: /^https$/, error: "must be the https address of the backend" }),
  KAVLI_SUPPORT_EMAIL: z.email({ error: "must be the address that Help writes to" }),
  KAVLI_APPLICATION_ID: z.string().optional(),
  EAS_PROJECT_ID: z.string().optional(),
  GOOGLE_SERVICES_FILE: z.string().optional(),
  GOOGLE_MAPS_ANDROID_KEY: z.string().optional(),
  GOOGLE_MAPS_IOS_KEY: z.string().optional()
});

function readEnvironment() {
  const result = environmentSchema.safeParse(process.env);
  if (!result.success) throw new Error(`Invalid app settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Returns the app name and permission texts that the system shows in `language`. */
function readSystemTexts(language) {
  const { appName, permissions } = require(`./src/i18n/locales/common/${language}.json`);
  return {
    ios: {
      CFBundleDisplayName: appName,
      NSCameraUsageDescription: permissions.camera,
      NSLocationWhenInUseUsageDescription: permissions.location
    },
    android: { app_name: appName }
  };
}

function createPlugins(environment) {
  const texts = readSystemTexts("en").ios;
  return [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 112, backgroundColor: BACKGROUND_COLOR }
    ],
    [
      "expo-camera",
      {
        cameraPermission: texts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false
      }
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: texts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false
      }
    ],
    // No `supportsRTL`: it resets the direction at each launch, which undoes the rider's choice.
    "expo-localization",
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: NOTIFICATION_COLOR,
        defaultChannel: "default"
      }
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    "expo-mail-composer",
    "@react-native-community/datetimepicker",
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_KEY
      }
    ]
  ];
}

module.exports = function createAppConfig() {
  const environment = readEnvironment();
  return {
    name: "Kavli",
    slug: "kavli",
    version,
    scheme: "kavli",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: BACKGROUND_COLOR,
    icon: "./assets/icon.png",
    locales: Object.fromEntries(LANGUAGES.map((language) => [language, readSystemTexts(language)])),
    ios: {
      bundleIdentifier: environment.KAVLI_APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true }
    },
    android: {
      package: environment.KAVLI_APPLICATION_ID,
      googleServicesFile: environment.GOOGLE_SERVICES_FILE,
      // A backup would copy the token and the rider's details off the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon-foreground.png",
        backgroundImage: "./assets/adaptive-icon-background.png",
        monochromeImage: "./assets/adaptive-icon-foreground.png"
      },
      // Libraries declare these for features that Kavli does not use.
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.READ_MEDIA_IMAGES",
        "android.permission.RECORD_AUDIO",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.WRITE_SETTINGS"
      ]
    },
    plugins: createPlugins(environment),
    extra: {
      settings: {
        apiUrl: environment.KAVLI_API_URL,
        supportEmail: environment.KAVLI_SUPPORT_EMAIL
      },
      hasMapsKey: {
        android: Boolean(environment.GOOGLE_MAPS_ANDROID_KEY),
        ios: Boolean(environment.GOOGLE_MAPS_IOS_KEY)
      },
      eas: { projectId: environment.EAS_PROJECT_ID }
    }
  };
};
