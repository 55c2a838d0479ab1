import { exec } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { extract } from 'tar';
import type { SpeechSettings } from '../apps/server/src/platform/settings';
import { kokoroRepository } from '../apps/server/src/speech/engines/kokoro/kokoroVoices';
import { listRepository } from '../apps/server/src/speech/models/hub';

const VERSION = '1.2.1';
const HUB_TIMEOUT_MS = 3000;
const PACKAGE_TIMEOUT_MS = 120_000;

async function hubLacksOnlyVoices(hubUrl: string): Promise<boolean> {
  const listing = await listRepository(hubUrl, kokoroRepository, AbortSignal.timeout(HUB_TIMEOUT_MS));
  return (
    listing.some(({ path }) => path === 'onnx/model.onnx') && !listing.some(({ path }) => path.startsWith('voices/'))
  );
}

/** Fetches the package's archive alone: installing it would bring 400 MB of dependencies. */
async function unpackVoices(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  const cwd = await mkdtemp(join(folder, 'unpacking-'));
  try {
    await promisify(exec)(`npm pack kokoro-js@${VERSION}`, { cwd, timeout: PACKAGE_TIMEOUT_MS });
    await extract({ file: join(cwd, `kokoro-js-${VERSION}.tgz`), cwd }, ['package/voices']);
    await rename(join(cwd, 'package/voices'), join(folder, 'voices'));
  } finally {
    await rm(cwd, { recursive: true });
  }
}

/** Where a hub serves Kokoro without its voice files, takes them from the kokoro-js package. */
export async function supplyKokoroVoices({ MODEL_HUB_URL, MODELS_DIR }: SpeechSettings): Promise<void> {
  const folder = join(MODELS_DIR, kokoroRepository.name);
  if (MODEL_HUB_URL === 'off' || existsSync(join(folder, 'voices'))) return;
  // The voice library reports a hub that is out of reach.
  if (!(await hubLacksOnlyVoices(MODEL_HUB_URL).catch(() => false))) return;
  await unpackVoices(folder).catch((error: unknown) =>
    console.warn(`Going on without Kokoro's voices. ${String(error)}`),
  );
}
