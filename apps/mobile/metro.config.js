const { realpathSync } = require('node:fs');
const { dirname, resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const existing = (path) => realpathSync(resolve(__dirname, path));

// STAND_INS="module=replacement,…" swaps files as they are resolved, so the source never names a stand-in.
const pairs = (process.env.STAND_INS ?? '').split(',').filter(Boolean);
const standIns = new Map(pairs.map((pair) => pair.split('=').map(existing)));

config.resolver.resolveRequest = (context, name, platform) => {
  const found = context.resolveRequest(context, name, platform);
  const filePath = standIns.get(found.filePath);
  return filePath && filePath !== context.originModulePath ? { type: 'sourceFile', filePath } : found;
};

// Expo finds workspaces by itself only on Node 22 and later.
config.watchFolders = [
  existing('../../node_modules'),
  existing('../../node_modules/@earmark/contract'),
  ...[...standIns.values()].map(dirname),
];

// Public settings are inlined into cached files, so each set of values needs a cache of its own.
const publicSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify(publicSettings.sort());

module.exports = config;
