const { expo } = require('../app.json');

// The paths in app.json are relative to the repository root, one directory up.
const rootConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = { expo: { ...rootConfig, platforms: [...rootConfig.platforms, 'web'] } };
