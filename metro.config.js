const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Only production bundles load this file, whereas nativewind also evaluates app.config.js in development.
const apiUrl = process.env.POLYVANE_API_URL ?? '';
if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
  throw new Error(
    `POLYVANE_API_URL must be the API's https:// base URL, but it is "${apiUrl}". ` +
      'For local development, run "npm run dev".',
  );
}

module.exports = withNativeWind(getDefaultConfig(__dirname), { input: './src/global.css', inlineRem: 16 });
