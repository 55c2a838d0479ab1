import { SEGMENT_SEC } from '@earmark/contract';
import { unbroken, type Lengths } from '../spokenSentences';

/** A sentence is cut into segments of equal length, so that all of it can be played as soon as it is spoken. */
export function segmentsIn(sentenceSec: number): number {
  return Math.ceil(sentenceSec / SEGMENT_SEC);
}

/** An EVENT playlist of the sentences from `first` to the next gap. It only ever grows, and ends with the article. */
export function writePlaylist(first: number, lengths: Lengths, reloadSec: number): string {
  const entries = unbroken(lengths).flatMap((seconds, index) => {
    const count = segmentsIn(seconds);
    return Array.from(
      { length: count },
      (_, segment) => `#EXTINF:${(seconds / count).toFixed(6)},\n${first + index}/${segment}.mp3`,
    );
  });
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    '#EXT-X-PLAYLIST-TYPE:EVENT',
    `#EXT-X-TARGETDURATION:${reloadSec}`,
    '#EXT-X-MEDIA-SEQUENCE:0',
    '#EXT-X-START:TIME-OFFSET=0,PRECISE=YES',
    ...entries,
    lengths.includes(null) ? '' : '#EXT-X-ENDLIST\n',
  ].join('\n');
}

const TIMESTAMP_OWNER = 'com.apple.streaming.transportStreamTimestamp\0';
const TICKS_PER_SEC = 90_000;

/** The ID3 tag that tells a player where a packed-audio segment starts (RFC 8216, section 3.4). */
export function timestampTag(startSec: number): Buffer {
  const ticks = Buffer.alloc(8);
  ticks.writeBigUInt64BE(BigInt.asUintN(33, BigInt(Math.round(startSec * TICKS_PER_SEC))));
  const body = Buffer.concat([Buffer.from(TIMESTAMP_OWNER), ticks]);
  const frame = Buffer.concat([Buffer.from('PRIV'), Buffer.of(0, 0, 0, body.length, 0, 0), body]);
  return Buffer.concat([Buffer.from('ID3'), Buffer.of(4, 0, 0, 0, 0, 0, frame.length), frame]);
}
