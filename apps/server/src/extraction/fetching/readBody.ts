import { promisify } from 'node:util';
import { brotliDecompress, constants, unzip } from 'node:zlib';
import { Refusal } from '@earmark/contract';
import { headerOf, Setback, type Reply } from './replies';

const gzip = { unpack: promisify(unzip), leniently: constants.Z_SYNC_FLUSH };
const brotli = { unpack: promisify(brotliDecompress), leniently: constants.BROTLI_OPERATION_FLUSH };
const codings = new Map(Object.entries({ gzip, 'x-gzip': gzip, deflate: gzip, br: brotli }));

const cutOff = (): Setback => new Setback('The body was cut off');
const hasTag = (bytes: Buffer, tag: string): boolean => bytes.includes(tag) || bytes.includes(tag.toUpperCase());
const isClosed = (html: Buffer): boolean => hasTag(html, '</body') || hasTag(html, '</html');

async function receive(reply: Reply, limit: number): Promise<Buffer> {
  if (Number(headerOf(reply, 'content-length')) > limit) throw new Refusal('PAGE_TOO_LARGE');
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of reply.body as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > limit) throw new Refusal('PAGE_TOO_LARGE');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function unpacked(packed: Buffer, coding: typeof gzip, limit: number): Promise<Buffer> {
  try {
    return await coding.unpack(packed, { maxOutputLength: limit });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ERR_BUFFER_TOO_LARGE') throw new Refusal('PAGE_TOO_LARGE');
    if (code !== 'Z_BUF_ERROR') throw error;
    // Some servers send the whole page, but never the end of the compressed stream.
    const html = await coding.unpack(packed, { maxOutputLength: limit, finishFlush: coding.leniently });
    if (!isClosed(html)) throw cutOff();
    return html;
  }
}

/** The whole body, unpacked. `fetch` would pass a compressed body that stops halfway as a complete one. */
export async function readBody(reply: Reply, limit: number): Promise<Buffer> {
  const bytes = await receive(reply, limit);
  const coding = codings.get(headerOf(reply, 'content-encoding')?.toLowerCase() ?? '');
  if (coding && bytes.length > 0) return unpacked(bytes, coding, limit);

  // Where a body ends by the connection closing, only its markup can show that it ended early.
  const endsByClosing =
    headerOf(reply, 'connection') === 'close' &&
    !headerOf(reply, 'content-length') &&
    !headerOf(reply, 'transfer-encoding');
  if (endsByClosing && hasTag(bytes, '<body') && !isClosed(bytes)) throw cutOff();
  return bytes;
}
