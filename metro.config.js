const { createMetroConfig } = require('./scripts/createMetroConfig');

// Blocked so that a production build fails if anything imports a stand-in.
module.exports = createMetroConfig(__dirname, { blockedDirectories: ['dev', 'test'] });
