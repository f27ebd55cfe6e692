// Only the web export is under a path. On phones, Expo would put it in front of every bundled font and picture.
module.exports = ({ config }) => ({ ...config, experiments: { baseUrl: process.env.WEB_BASE_URL } });
