const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

// Metro cannot serve a lazy chunk whose source lies outside this directory. EXPO_NO_METRO_LAZY
// would not reach a debug build, which composes its bundle URL itself.
const { rewriteRequestUrl } = config.server;
config.server.rewriteRequestUrl = (url) =>
  rewriteRequestUrl(url).replace('lazy=true', 'lazy=false');

// In development Metro serves PUBLIC_URL, but unsubscribe links are pages of the API server.
config.server.enhanceMiddleware = (middleware) => (request, response, next) => {
  if (!request.url.startsWith('/unsubscribe/')) return middleware(request, response, next);
  response.writeHead(307, { Location: process.env.DEV_API_URL + request.url }).end();
};

module.exports = config;
