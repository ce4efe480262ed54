/** Adds the settings that differ per deployment to app.json. The dev project has its own app.config.js. */
module.exports = ({ config }) => {
  const apiUrl = process.env.POLYVANE_API_URL;
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `POLYVANE_API_URL must be the API's https:// base URL, but it is ${JSON.stringify(apiUrl) ?? 'not set'}. ` +
        'For local development, run "npm run dev".',
    );
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.POLYVANE_GOOGLE_SERVICES_FILE },
    extra: { apiUrl: apiUrl.replace(/\/+$/, '') },
  };
};
