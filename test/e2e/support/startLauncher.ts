import { rmSync } from 'node:fs';
import getPort from 'get-port';
import { runLauncher, temporaryFolder } from '../../support/serverProcess';

/** Starts the real launcher for the whole run, unless EARMARK_URL names one that is running. */
export default async function startLauncher() {
  if (process.env.EARMARK_URL) return;

  const DATA_DIR = temporaryFolder();
  const launcher = await runLauncher([], {
    DATA_DIR,
    PORT: String(await getPort({ host: '127.0.0.1' })),
    SPEECH_PROCESSES: process.env.SPEECH_PROCESSES ?? '2',
  });
  process.env.EARMARK_URL = launcher.url;

  return async () => {
    await launcher.stop();
    rmSync(DATA_DIR, { recursive: true });
  };
}
