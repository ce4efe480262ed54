/** Adds the settings that differ per deployment to app.json. metro.config.js validates POLYVANE_API_URL. */
module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: process.env.POLYVANE_GOOGLE_SERVICES_FILE },
  extra: { apiUrl: process.env.POLYVANE_API_URL?.replace(/\/+$/, '') },
});
