import type { ExpoConfig } from 'expo/config';

const CANVAS = { light: '#F6F7FB', dark: '#101214' };

const config: ExpoConfig = {
  name: 'Rotalark',
  slug: 'rotalark',
  version: '1.0.0',
  description: 'An offline shift planner for individuals and small teams',
  scheme: 'rotalark',
  icon: './assets/brand/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.rotalark', supportsTablet: true },
  android: {
    package: 'app.rotalark',
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: '#173650',
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
    },
  },
  web: { output: 'single', favicon: './assets/brand/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-light.png',
        imageWidth: 200,
        backgroundColor: CANVAS.light,
        dark: { image: './assets/brand/adaptive-icon.png', backgroundColor: CANVAS.dark },
      },
    ],
    './plugins/with-larger-database',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
