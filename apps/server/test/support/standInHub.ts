import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import type { Pins } from '../../src/speech/catalogue/pins';
import { openVoiceLibrary } from '../../src/speech/models/voiceLibrary';

type Files = Record<string, string | Uint8Array>;

const PAGE_SIZE = 3;

function describeFile(path: string, content: string | Uint8Array) {
  const size = Buffer.byteLength(content);
  const oid = createHash('sha1').update(`blob ${size}\0`).update(content).digest('hex');
  const lfs = { oid: createHash('sha256').update(content).digest('hex') };
  return path.endsWith('.onnx') ? { type: 'file', path, size, oid: 'pointer', lfs } : { type: 'file', path, size, oid };
}

function pinsFor(files: Files) {
  const pins: Pins = {};
  for (const [name, content] of Object.entries(files)) {
    const [, repository, path] = /^([^/]+\/[^/]+)\/(.+)/.exec(name);
    (pins[repository] ??= {})[path] =
      `${Buffer.byteLength(content)} md5:${createHash('md5').update(content).digest('hex')}`;
  }
  return pins;
}

/**
 * A model hub on loopback and an empty models folder, for the current test. Files are named `owner/repository/path`.
 * They are pinned as they are now, and later changes to them are changes of the main branch.
 */
export async function startStandInHub(files: Files) {
  const pinnedFiles = { ...files };
  const faults = {
    down: false,
    refuses: false,
    hasOnlyMain: false,
    answersAfter: Promise.resolve(),
    garbles: false,
    ignoresRange: false,
    breaksAfterBytes: Infinity,
  };
  const downloads: { name: string; from: number }[] = [];

  const filesAt = (revision: string) => (revision === 'main' ? files : faults.hasOnlyMain ? {} : pinnedFiles);

  function list(files: Files, repository: string, url: URL, response: ServerResponse) {
    const entries = Object.entries(files)
      .filter(([name]) => name.startsWith(`${repository}/`))
      .map(([name, content]) => describeFile(name.slice(repository.length + 1), content));
    if (entries.length === 0) return response.writeHead(403).end();
    const end = Number(url.searchParams.get('cursor')) + PAGE_SIZE;
    url.searchParams.set('cursor', String(end));
    if (end < entries.length) response.setHeader('link', `<${url}>; rel="next"`);
    response.end(JSON.stringify(entries.slice(end - PAGE_SIZE, end)));
  }

  function send(files: Files, name: string, range: string | undefined, response: ServerResponse) {
    if (!(name in files)) return response.writeHead(404).end();
    const from = faults.ignoresRange ? 0 : Number(range?.match(/\d+/) ?? 0);
    downloads.push({ name, from });
    const body = Buffer.from(files[name]).subarray(from);
    if (faults.garbles) body.fill('?');
    response.writeHead(from > 0 ? 206 : 200, { 'content-length': body.length });
    if (body.length <= faults.breaksAfterBytes) return response.end(body);
    response.write(body.subarray(0, faults.breaksAfterBytes), () => response.socket?.end());
  }

  const server = createServer(async (request, response) => {
    await faults.answersAfter;
    if (faults.down) return response.writeHead(503).end();
    if (faults.refuses) return response.writeHead(403).end();
    const url = new URL(request.url ?? '', `http://${request.headers.host}`);
    const [, repository, revision, path] = /^(?:\/api\/models)?\/(.+)\/(?:tree|resolve)\/(\w+)(.*)/.exec(
      decodeURI(url.pathname),
    );
    if (path) send(filesAt(revision), repository + path, request.headers.range, response);
    else list(filesAt(revision), repository, url, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const settings = {
    MODEL_HUB_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    MODELS_DIR: await mkdtemp(join(tmpdir(), 'earmark-models-')),
    SPEECH_PROCESSES: 1,
  };
  onTestFinished(async () => {
    server.close().closeAllConnections();
    await rm(settings.MODELS_DIR, { recursive: true, maxRetries: 3 });
  });

  const log = { warn: vi.fn() };
  async function openLibrary(otherSettings = {}, pinned = pinnedFiles) {
    const library = await openVoiceLibrary({ ...settings, ...otherSettings }, log, pinsFor(pinned));
    onTestFinished(() => library.close());
    return library;
  }
  return { settings, files, faults, downloads, log, openLibrary };
}
