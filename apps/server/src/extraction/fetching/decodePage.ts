import { obstructedBy } from '@earmark/contract';
import { detect } from 'chardet';
import { decodeBuffer } from 'encoding-sniffer';
import type { FetchedPage } from './visit';

/** The detector needs half a millisecond for each kilobyte, so it is shown only where the plain ASCII ends. */
const SAMPLE_BYTES = 4096;

export function decodePage({ bytes, charset }: Pick<FetchedPage, 'bytes' | 'charset'>): string {
  const from = bytes.findIndex((byte) => byte > 0x7f);
  try {
    return decodeBuffer(Buffer.from(bytes), {
      transportLayerEncodingLabel: charset,
      maxBytes: 65536,
      defaultEncoding: detect(bytes.subarray(from, from + SAMPLE_BYTES)) ?? undefined,
    });
  } catch {
    // Browsers refuse a few encodings, such as ISO-2022-KR, and so does the decoder.
    throw obstructedBy('encoding');
  }
}
