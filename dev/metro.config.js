const diagnosticsChannel = require('node:diagnostics_channel');
const { createMetroConfig } = require('../scripts/createMetroConfig');
const isolationHeaders = require('../scripts/isolationHeaders.json');

// Wasm threads need these headers on `/`, which Metro's enhanceMiddleware does not reach.
diagnosticsChannel.subscribe('http.server.request.start', ({ response }) => {
  response.setHeaders(new Map(Object.entries(isolationHeaders)));
});

module.exports = createMetroConfig(__dirname);
