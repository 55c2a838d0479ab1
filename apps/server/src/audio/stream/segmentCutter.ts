import { SEGMENT_SEC } from '@earmark/contract';

export interface Segment {
  mp3: Buffer;
  durationSec: number;
}

const HEADER_BYTES = 4;
const mpeg1 = { samples: 1152, rates: [44100, 48000, 32000], kilobits: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128] };
const mpeg2 = { samples: 576, rates: [22050, 24000, 16000], kilobits: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80] };

function measureFrame(header: number): { bytes: number; durationSec: number } {
  const { samples, rates, kilobits } = (header >>> 19) & 1 ? mpeg1 : mpeg2;
  const rate = rates[(header >>> 10) & 0b11];
  const bitrate = kilobits[(header >>> 12) & 0b1111];
  if (header >>> 20 !== 0xfff || !rate || !bitrate)
    throw new Error('The encoder wrote something other than an MP3 frame');
  const padding = (header >>> 9) & 1;
  return { bytes: Math.floor((samples * bitrate * 125) / rate) + padding, durationSec: samples / rate };
}

/** Cuts one continuous MP3 between frames, into segments that all have the same length but the last. */
export class SegmentCutter {
  private uncut = Buffer.alloc(0);
  private measuredBytes = 0;
  private measuredSec = 0;

  push(mp3: Uint8Array): Segment[] {
    this.uncut = Buffer.concat([this.uncut, mp3]);
    const segments: Segment[] = [];
    while (this.measuredBytes + HEADER_BYTES <= this.uncut.length) {
      // Cutting only once another frame has begun leaves `finish` something to give.
      if (this.measuredSec >= SEGMENT_SEC) segments.push(this.finish());
      const frame = measureFrame(this.uncut.readUInt32BE(this.measuredBytes));
      this.measuredBytes += frame.bytes;
      this.measuredSec += frame.durationSec;
    }
    return segments;
  }

  /** Ends the segment in progress. */
  finish(): Segment {
    const segment = { mp3: this.uncut.subarray(0, this.measuredBytes), durationSec: this.measuredSec };
    this.uncut = this.uncut.subarray(this.measuredBytes);
    this.measuredBytes = 0;
    this.measuredSec = 0;
    return segment;
  }
}
