const { AndroidConfig } = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android. A restore briefly holds a large team's history twice.
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '256' }],
  'withLargerDatabase',
);
