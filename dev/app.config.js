const { expo } = require('../app.json');

const DEFAULT_API_PORT = 8000;

// Config plugins and store identifiers apply to native builds only, which this project never produces.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  backgroundColor: expo.backgroundColor,
  web: expo.web,
  experiments: { ...expo.experiments, typedRoutes: false },
  extra: { apiPort: Number(process.env.POLYVANE_API_PORT ?? DEFAULT_API_PORT) },
};
