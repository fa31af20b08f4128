const { name, slug, version, scheme, userInterfaceStyle, ios, android } = require('../app.config');

// Native settings come from the development build, which is made from the repository root.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  web: { favicon: '../assets/icon.png' },
};
