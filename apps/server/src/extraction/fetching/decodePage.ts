import { obstructedBy } from '@earmark/contract';
import { decodeBuffer } from 'encoding-sniffer';
import { detect } from 'jschardet';
import type { FetchedPage } from './visit';

/** The detector reads only so far, and pages open with long scripts, so it is shown where the plain ASCII ends. */
const SAMPLE_REACH = 4096;
/** The web knows these by the names of their subsets, Shift_JIS and EUC-KR. */
const excludeEncodings = ['cp932', 'cp949'];

function sampleOf(bytes: Uint8Array): Uint8Array {
  const place = bytes.findIndex((byte) => byte > 0x7f);
  return bytes.subarray(Math.max(0, place - SAMPLE_REACH), place + SAMPLE_REACH);
}

export function decodePage({ bytes, charset }: Pick<FetchedPage, 'bytes' | 'charset'>): string {
  try {
    return decodeBuffer(Buffer.from(bytes), {
      transportLayerEncodingLabel: charset,
      maxBytes: 65536,
      // The detector takes 50 MB at its first use, and most replies name their encoding.
      defaultEncoding: charset ? 'utf-8' : (detect(sampleOf(bytes), { excludeEncodings }).encoding ?? undefined),
    });
  } catch {
    // Browsers refuse a few encodings, such as ISO-2022-KR, and so does the decoder.
    throw obstructedBy('encoding');
  }
}
