// Adds the settings that differ between deployments to app.json.
module.exports = ({ config }) => {
  const apiUrl = process.env.TINTWELL_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`TINTWELL_API_URL must be the API's https URL, received ${apiUrl}`);
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    extra: { apiUrl: apiUrl.replace(/\/+$/, '') },
  };
};
