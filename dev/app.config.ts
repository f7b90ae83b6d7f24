import path from 'node:path';
import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

/** The release config, less what only a store build uses. */
export default function devConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { name, slug, version, scheme, icon, userInterfaceStyle, web, extra, experiments } = getConfig(
    path.dirname(projectRoot),
  ).exp;
  return {
    name,
    slug: `${slug}-dev`,
    version,
    scheme,
    icon: `../${icon}`,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    web: { ...web, favicon: `../${web?.favicon}` },
    extra,
    experiments: { ...experiments, typedRoutes: false },
  };
}
