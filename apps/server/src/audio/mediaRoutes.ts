import { Refusal } from '@earmark/contract';
import { z } from 'zod';
import { authenticate } from '../accounts/authentication';
import { idParams, type Api } from '../http/api';
import { sendMp3 } from '../http/sendMp3';
import { checkSignature } from '../http/signedAddresses';
import type { Platform } from '../platform/platform';
import type { AudioRow } from '../platform/schema';
import { findAudio } from './audioRows';
import { fileRoute, streamRoute } from './audioView';
import { writePlaylist } from './stream/hls';
import { readSegment } from './stream/readSegment';

const counter = z.coerce.number().int().min(0).max(1e6);
const streamParams = idParams.extend({ take: counter, signature: z.string() });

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
    },
    async (request, reply) => {
      const { id } = request.params;
      const { signature } = request.query;
      if (signature) checkSignature(platform, fileRoute(id), signature);
      const userId = signature ? undefined : (await authenticate(platform, request)).id;

      const { storagePath, bytes } = await findAudio(db, { id, userId });
      if (!storagePath) throw new Refusal('AUDIO_NOT_READY');
      return sendMp3(reply, { length: bytes, read: (range) => files.read(storagePath, range) });
    },
  );

  function findStream({ id, take, signature }: z.infer<typeof streamParams>): Promise<AudioRow> {
    checkSignature(platform, streamRoute(id, take), signature);
    return findAudio(db, { id, take });
  }
  const stream = `${streamRoute(':id', ':take')}/:signature`;

  api.get(
    `${stream}/index.m3u8`,
    { config, schema: { summary: 'The growing HLS playlist, by its streamUrl', params: streamParams } },
    async ({ params }, reply) => {
      const playlist = writePlaylist(await findStream(params));
      return reply.type('application/vnd.apple.mpegurl').header('cache-control', 'no-store').send(playlist);
    },
  );

  api.get(
    `${stream}/:segment.mp3`,
    {
      config,
      logLevel: 'warn',
      schema: { summary: 'One segment of the stream', params: streamParams.extend({ segment: counter }) },
    },
    async ({ params }, reply) => sendMp3(reply, await readSegment(platform, await findStream(params), params.segment)),
  );
}
