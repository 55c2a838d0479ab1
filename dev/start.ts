import { randomInt } from 'node:crypto';
import { SetupError } from '../apps/server/src/platform/settings';
import { type RunningServer, startServer } from '../apps/server/src/server';
import { installDefaultVoices } from '../apps/server/src/speech/models/installVoices';
import { supplyKokoroVoices } from './kokoroVoices';
import { appSettings } from './launcher/appSettings';
import { mountLocalRoutes } from './launcher/localRoutes';
import { localSettings } from './launcher/localSettings';
import { type LaunchOptions, parseOptions, usage } from './launcher/options';
import { assertPortFree } from './launcher/network';
import { prepareWebBuild } from './launcher/webBuild';
import { welcome } from './launcher/welcome';
import { startMailCatcher } from './standIns/mailCatcher';

const newAccessCode = (): string => Array.from({ length: 3 }, () => randomInt(1000, 10_000)).join(' ');

async function launch(options: LaunchOptions, signal: AbortSignal): Promise<RunningServer> {
  const mailCatcher = await startMailCatcher();
  const settings = localSettings(
    { ...process.env, SMTP_URL: mailCatcher.url, MAIL_FROM: 'Earmark <earmark@example.com>' },
    options,
  );
  await assertPortFree(settings.HOST, settings.PORT);

  const [webBuild, voices] = await Promise.all([
    options.apiOnly ? undefined : prepareWebBuild(appSettings(options), signal),
    installDefaultVoices(settings),
    supplyKokoroVoices(settings),
  ]);

  const parts = options.phone ? { webBuild, accessCode: newAccessCode() } : { webBuild, mail: mailCatcher.caught };
  console.log('Starting the server. The first start also prepares the voices, which takes a little longer.');
  const server = await startServer(settings, { extend: (api, platform) => mountLocalRoutes(api, platform, parts) });
  console.log(welcome({ options, settings, voices, accessCode: parts.accessCode }));
  return server;
}

const exiting = new AbortController();
const stopRequest = new Promise<undefined>((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(undefined));
});

try {
  const options = parseOptions(process.argv.slice(2));
  if (options.help) {
    console.log(usage);
  } else {
    const server = await Promise.race([launch(options, exiting.signal), stopRequest]);
    await Promise.race([stopRequest, server?.halted.then(() => (process.exitCode = 1))]);
    await server?.close();
  }
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}

// A download or a build may still be under way.
exiting.abort();
process.exit();
