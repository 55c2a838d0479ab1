import type { AudioRow } from '../../platform/schema';
import { isComplete } from '../audioView';

/** An EVENT playlist only ever grows, and ends when the audio is complete. */
export function writePlaylist(audio: AudioRow): string {
  const { segmentCount, segmentSec, durationSec, reloadSec } = audio;
  const entries = Array.from({ length: segmentCount }, (_, index) => {
    const lengthSec = Math.min(segmentSec, durationSec - index * segmentSec);
    return `#EXTINF:${lengthSec.toFixed(6)},\n${index}.mp3`;
  });
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    '#EXT-X-PLAYLIST-TYPE:EVENT',
    `#EXT-X-TARGETDURATION:${reloadSec}`,
    '#EXT-X-MEDIA-SEQUENCE:0',
    '#EXT-X-START:TIME-OFFSET=0,PRECISE=YES',
    ...entries,
    isComplete(audio) ? '#EXT-X-ENDLIST\n' : '',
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
