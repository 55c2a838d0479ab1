#!/usr/bin/env node
import { parseSettings, SetupError } from './platform/settings';
import { startServer } from './server';

try {
  const server = await startServer(parseSettings(process.env));
  const { log, settings } = server.platform;
  const stopRequest = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  log.info({ role: settings.ROLE }, 'started');

  await Promise.race([stopRequest, server.halted.then(() => (process.exitCode = 1))]);
  await server.close();
  log.info('stopped');
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}

// A halted database leaves a timer running.
if (process.exitCode) process.exit();
