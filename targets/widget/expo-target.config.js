const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'BenchnoteWidget',
  displayName: config.name,
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  // Copies of the tokens in src/constants/colors.ts, which prebuild cannot import. A test compares them.
  colors: {
    $accent: { light: '#5B4CCC', dark: '#9486FB' },
    $widgetBackground: { light: '#FFFFFF', dark: '#101010' },
    accentTint: { light: '#E9E7FA', dark: '#282446' },
    muted: { light: '#606060', dark: '#919191' },
    gradientStart: '#5B4CCC',
    gradientEnd: '#8056D1',
  },
});
