const { getDefaultConfig } = require('expo/metro-config');
const { createProxyMiddleware } = require('http-proxy-middleware');
const { trimWebsite } = require('./bundling/website');

const config = getDefaultConfig(__dirname);
config.transformer.minifierPath = require.resolve('./bundling/minifier');
trimWebsite(config);

// In development the website and the API still share an origin, as its cookie needs.
if (process.env.DEV_API_PORT) {
  const api = createProxyMiddleware({
    pathFilter: '/api/',
    target: `http://127.0.0.1:${process.env.DEV_API_PORT}`,
  });
  config.server.enhanceMiddleware = (metro) => (request, response, next) =>
    api(request, response, () => metro(request, response, next));
}

module.exports = config;
