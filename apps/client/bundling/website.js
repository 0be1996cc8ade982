/** How the built website resolves imports, to keep its first load small. Phones and `npm run dev` skip this. */
const { join, sep } = require('node:path');
const { fileExporting } = require('./indexes');
const { checkVersions, standInFor } = require('./left-out');
const { NARROWED, writeNarrowedLibraries } = require('./narrowed');

const ROUTES = join(__dirname, '../src/shell/website/routes.web.tsx');

const fileAt = (filePath) => ({ type: 'sourceFile', filePath });
const slashed = (path = '') => path.replaceAll(sep, '/');

function resolveForWebsite(context, request) {
  const resolve = (name, originModulePath = context.originModulePath) =>
    context.resolveRequest({ ...context, originModulePath }, name, 'web');
  const importer = slashed(context.originModulePath);

  if (request === 'expo-router/_ctx') {
    checkVersions();
    return fileAt(ROUTES);
  }
  // That file reads only the names of its lazy context. Metro would make a script of each route.
  if (importer.includes('/src/app?ctx=') && context.dependency?.data.asyncType) return { type: 'empty' };
  if (Object.hasOwn(NARROWED, request)) return fileAt(NARROWED[request]);

  const [, index, name] = /^(@.+)\?(\w+)$/.exec(request) ?? [];
  if (name)
    return fileAt(fileExporting(name, resolve(index).filePath, (...from) => resolve(...from).filePath));

  const resolved = resolve(request);
  const standIn = standInFor(slashed(resolved.filePath), importer);
  return standIn ? fileAt(standIn) : resolved;
}

function trimWebsite(config) {
  // Before Metro lists the project's files.
  writeNarrowedLibraries();
  config.resolver.resolveRequest = (context, request, platform) =>
    platform === 'web' && !context.dev
      ? resolveForWebsite(context, request)
      : context.resolveRequest(context, request, platform);
}

module.exports = { trimWebsite };
