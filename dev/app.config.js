const { name, slug, version, scheme, orientation, userInterfaceStyle, ios, android } = require('../app.json').expo;

// This root only serves JavaScript. Native projects are generated from the repository root.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
