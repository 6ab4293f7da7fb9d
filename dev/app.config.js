const { expo } = require('../app/app.json');

const { name, slug, version, scheme, orientation, userInterfaceStyle } = expo;

// Only app/ is built natively, so the native settings and plugins are left out.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { favicon: `../app/${expo.icon}` },
};
