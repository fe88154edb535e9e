// Native settings are left out: development builds are compiled from the root config.
const { name, slug, version, scheme, platforms, userInterfaceStyle } = require('../app.json').expo;

module.exports = { name, slug, version, scheme, platforms, userInterfaceStyle };
