import { parseArgs } from 'node:util';
import { SetupError } from '../../apps/server/src/platform/settings';

export const usage = `Usage: npm start -- [options]

  --api-only        Serve the API without building the web app
  --phone           Serve a phone on the local network too
  --memory-billing  Build the web app with subscriptions kept in memory
  --help            Show this text

PORT (4700), DATA_DIR (.data) and LOG_LEVEL (error) are read from the environment.`;

export interface LaunchOptions {
  apiOnly: boolean;
  phone: boolean;
  memoryBilling: boolean;
  help: boolean;
}

export function parseOptions(args: string[]): LaunchOptions {
  const flag = { type: 'boolean', default: false } as const;
  try {
    const { values } = parseArgs({
      args,
      options: { 'api-only': flag, phone: flag, 'memory-billing': flag, help: flag },
    });
    return {
      apiOnly: values['api-only'],
      phone: values.phone,
      memoryBilling: values['memory-billing'],
      help: values.help,
    };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${usage}`);
  }
}
