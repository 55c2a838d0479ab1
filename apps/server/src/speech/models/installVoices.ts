import { basename } from 'node:path';
import type { VoiceDetails } from '@earmark/contract';
import type { SpeechSettings } from '../../platform/settings';
import type { ProgressListener } from './repositoryCopy';
import { openVoiceLibrary, type HubLog, type VoiceLibrary } from './voiceLibrary';

const BAR_WIDTH = 24;

/** Redraws one line in a terminal, and prints a line per quarter elsewhere. Files under a megabyte pass unseen. */
function progressBar(): ProgressListener {
  const { stdout } = process;
  let lastDrawn = '';
  return ({ path, receivedBytes, totalBytes }) => {
    const share = receivedBytes / totalBytes;
    const step = `${path} ${Math.floor(share * (stdout.isTTY ? 100 : 4))}`;
    if (step === lastDrawn || totalBytes < 1e6) return;
    lastDrawn = step;
    const bar = '█'.repeat(share * BAR_WIDTH).padEnd(BAR_WIDTH, '░');
    const megabytes = `${Math.round(receivedBytes / 1e6)} of ${Math.round(totalBytes / 1e6)} MB`;
    stdout.write(`${bar} ${basename(path)} ${megabytes}${stdout.isTTY && share < 1 ? '\r' : '\n'}`);
  };
}

export const terminalLog: HubLog = {
  warn({ err, repository }, message) {
    console.warn(`${message} (${repository}: ${String(err instanceof Error ? (err.cause ?? err.message) : err)})`);
  },
};

/** Downloads voices with a progress bar, and returns those that could not be had. The library logs why. */
export async function installVoices(library: VoiceLibrary, voices: VoiceDetails[]): Promise<VoiceDetails[]> {
  const failed: VoiceDetails[] = [];
  for (const voice of voices) await library.recipe(voice.id, progressBar()).catch(() => failed.push(voice));
  return failed;
}

/** Installs the standard English pair and returns it: eSpeak's, where no model can be had. */
export async function installDefaultVoices(settings: SpeechSettings): Promise<VoiceDetails[]> {
  const library = await openVoiceLibrary(settings, terminalLog);
  const pair = (): VoiceDetails[] => library.list().filter((voice) => voice.language === 'en' && !voice.premium);
  await installVoices(library, pair());
  library.close();
  return pair();
}
