import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { ByteRange } from '../platform/files/fileStore';

interface StoredMp3 {
  length: number;
  read(range: ByteRange): Promise<Readable>;
}

/** Answers with the whole MP3, or with the one range that was asked for. */
export async function sendMp3(reply: FastifyReply, mp3: StoredMp3 | Uint8Array): Promise<FastifyReply> {
  const asked = parseRange(mp3.length, reply.request.headers.range ?? '', { combine: true });
  if (asked === -1) {
    return reply
      .code(416)
      .header('content-range', `bytes */${mp3.length}`)
      .send({ code: 'INVALID_REQUEST', message: 'That range lies past the end of the audio' });
  }

  const range = asked !== -2 && asked.type === 'bytes' && asked.length === 1 ? asked[0] : undefined;
  const { start, end } = range ?? { start: 0, end: mp3.length - 1 };
  const content = mp3 instanceof Uint8Array ? mp3.subarray(start, end + 1) : await mp3.read({ start, end });
  // iOS resumes only a download that has a validator. A stored file never changes, so its length will do.
  if (!(mp3 instanceof Uint8Array)) reply.header('etag', `"${mp3.length}"`);
  if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${mp3.length}`);
  return reply
    .type('audio/mpeg')
    .headers({ 'accept-ranges': 'bytes', 'content-length': end - start + 1 })
    .send(content);
}
