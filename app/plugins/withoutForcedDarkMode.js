const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Some Android makers force dark mode on light apps, which would recolour the swatches. */
module.exports = function withoutForcedDarkMode(config) {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:forceDarkAllowed',
      value: 'false',
      targetApi: '29',
    });
    return stylesConfig;
  });
};
