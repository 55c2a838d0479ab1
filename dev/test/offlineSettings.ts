import { rmSync } from 'node:fs';
import { join } from 'node:path';
import getPort from 'get-port';
import { afterAll } from 'vitest';
import { temporaryFolder } from '../../test/support/serverProcess';

/** A free port, no model hub, and a data folder that lasts until the end of the test file. */
export async function offlineSettings() {
  const DATA_DIR = temporaryFolder();
  afterAll(() => rmSync(DATA_DIR, { recursive: true }));
  const PORT = String(await getPort({ host: '127.0.0.1' }));
  return { PORT, DATA_DIR, MODELS_DIR: join(DATA_DIR, 'models'), MODEL_HUB_URL: 'off', SPEECH_PROCESSES: '1' };
}
