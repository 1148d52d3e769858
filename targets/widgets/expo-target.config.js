/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'SipdexWidgets',
  displayName: 'Sipdex',
  bundleIdentifier: '.widgets',
  deploymentTarget: '17.0',
  // With this key, even empty, the target gets the app's App Group.
  entitlements: {},
  // `primary` and `raised` of src/theme/tokens.ts.
  colors: {
    $accent: { light: '#0A60B8', dark: '#9CCAFF' },
    $widgetBackground: { light: '#FFFFFF', dark: '#1B2733' },
  },
  images: Object.fromEntries(
    ['bookmark', 'drink', 'heart', 'trophy'].map((name) => [
      name,
      `../../assets/illustrations/${name}.png`,
    ]),
  ),
};
