import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.rotalark';
const BUILD_NUMBER = 1;
const CANVAS = { light: '#F6F7FB', dark: '#101214' };

const SHIFT_FILE = {
  name: 'Rotalark shift file',
  uti: `${APP_ID}.shiftfile`,
  extension: 'shiftfile',
  mimeType: 'application/vnd.rotalark.shiftfile+json',
};

// iOS shows these in its calendar prompt. The other permission prompts take no text from the app.
const CALENDAR_USAGE_DESCRIPTIONS = {
  en: 'Rotalark adds your shifts to a calendar that you choose and keeps those events up to date.',
  it: 'Rotalark aggiunge i tuoi turni al calendario che scegli e tiene aggiornati quegli eventi.',
  de: 'Rotalark trägt deine Schichten in einen Kalender deiner Wahl ein und hält diese Termine aktuell.',
  es: 'Rotalark añade tus turnos al calendario que elijas y mantiene esos eventos al día.',
  fr: 'Rotalark ajoute vos postes au calendrier de votre choix et tient ces événements à jour.',
};

const config: ExpoConfig = {
  name: 'Rotalark',
  slug: 'rotalark',
  version: '1.0.0',
  description: 'An offline shift planner for individuals and small teams',
  scheme: 'rotalark',
  icon: './assets/brand/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    Object.entries(CALENDAR_USAGE_DESCRIPTIONS).map(([language, description]) => [
      language,
      {
        ios: { NSCalendarsUsageDescription: description, NSCalendarsFullAccessUsageDescription: description },
      },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: SHIFT_FILE.name,
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [SHIFT_FILE.uti],
        },
      ],
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: SHIFT_FILE.uti,
          UTTypeDescription: SHIFT_FILE.name,
          // Not public.json, or iOS would preview the file as text instead of offering the app.
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: {
            'public.filename-extension': [SHIFT_FILE.extension],
            'public.mime-type': [SHIFT_FILE.mimeType],
          },
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      backgroundColor: '#173650',
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        // Messengers and mail apps often replace a MIME type that they do not know.
        data: [SHIFT_FILE.mimeType, 'application/json', 'application/octet-stream'].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
  },
  web: { output: 'single', favicon: './assets/brand/favicon.png' },
  plugins: [
    // Listed first because mods run in reverse order, and this one must run after expo-notifications.
    './plugins/without-unused-permissions',
    './plugins/with-larger-database',
    ['expo-router', { sitemap: false }],
    // A right-to-left system language would mirror the grids, which map a touch's x to a column from the left.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: '#176397' }],
    ['expo-calendar', { calendarPermission: CALENDAR_USAGE_DESCRIPTIONS.en, remindersPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-light.png',
        imageWidth: 200,
        backgroundColor: CANVAS.light,
        dark: { image: './assets/brand/adaptive-icon.png', backgroundColor: CANVAS.dark },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
