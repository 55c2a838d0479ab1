import { Refusal } from '@earmark/contract';
import { z } from 'zod';
import { idParams, type Api } from '../http/api';
import { sendMp3 } from '../http/sendMp3';
import { checkSignature } from '../http/signedAddresses';
import type { Platform } from '../platform/platform';
import type { AudioRow } from '../platform/schema';
import { findAudio } from './audioRows';
import { fileRoute, streamRoute } from './audioView';
import { loadLengths } from './spokenSentences';
import { writePlaylist } from './stream/hls';
import { readSegment } from './stream/readSegment';

const counter = z.coerce.number().int().min(0).max(1e6);
const streamParams = idParams.extend({ first: counter, signature: z.string() });

/** What players fetch. */
export function mediaRoutes(api: Api, platform: Platform): void {
  const { db, files, settings } = platform;
  // These are limited by network address, which many listeners can share, and players fetch in bursts.
  const config = { rateLimit: { max: settings.REQUESTS_PER_MINUTE * 10 } };

  api.get(
    fileRoute(':id'),
    {
      config,
      schema: {
        summary: 'The finished MP3, with Range; by session or by its fileUrl',
        params: idParams,
        querystring: z.object({ signature: z.string().optional() }),
        security: [{ session: [] }, {}],
      },
      onRequest: async (request, reply) => {
        if (!request.query.signature) await api.requireSession(request, reply);
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const { signature } = request.query;
      if (signature) checkSignature(platform, fileRoute(id), signature);
      const userId = signature ? undefined : request.user.id;

      const { storagePath, bytes } = await findAudio(db, { id, userId });
      if (!storagePath) throw new Refusal('AUDIO_NOT_READY');
      return sendMp3(reply, { length: bytes, read: (range) => files.read(storagePath, range) });
    },
  );

  function findStream({ id, first, signature }: z.infer<typeof streamParams>): Promise<AudioRow> {
    checkSignature(platform, streamRoute(id, first), signature);
    return findAudio(db, { id });
  }
  const stream = `${streamRoute(':id', ':first')}/:signature`;

  api.get(
    `${stream}/index.m3u8`,
    {
      config,
      schema: {
        summary: 'A growing HLS playlist that begins at a sentence, by its signed address',
        params: streamParams,
      },
    },
    async ({ params }, reply) => {
      const audio = await findStream(params);
      const playlist = writePlaylist(params.first, await loadLengths(db, audio, params.first), audio.reloadSec);
      return reply.type('application/vnd.apple.mpegurl').send(playlist);
    },
  );

  api.get(
    `${stream}/:sentence/:segment.mp3`,
    {
      config,
      logLevel: 'warn',
      schema: {
        summary: 'One segment of the stream',
        params: streamParams.extend({ sentence: counter, segment: counter }),
      },
    },
    async ({ params }, reply) => sendMp3(reply, await readSegment(platform, await findStream(params), params)),
  );
}
