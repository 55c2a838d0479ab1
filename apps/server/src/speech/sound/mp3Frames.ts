export const MP3_KILOBITS = 48;
export const SAMPLES_PER_MP3_FRAME = 576;

/** At this bit rate, a higher sample rate would only spread the bits thinner. */
export function mp3SampleRate(sourceRate: number): 22_050 | 24_000 {
  return sourceRate % 24_000 === 0 ? 24_000 : 22_050;
}

/** The byte at which each frame of one of our MP3s begins, and how long a frame lasts. */
export function findMp3Frames(mp3: Buffer): { starts: number[]; frameSec: number } {
  const sampleRate = mp3.readUInt8(2) & 0b100 ? 24_000 : 22_050;
  const unpaddedBytes = Math.floor((SAMPLES_PER_MP3_FRAME * MP3_KILOBITS * 125) / sampleRate);
  const starts: number[] = [];
  for (let at = 0; at < mp3.length;) {
    const header = mp3.readUInt32BE(at);
    if (header >>> 20 !== 0xfff) throw new Error('Expected an MP3 frame');
    starts.push(at);
    at += unpaddedBytes + ((header >>> 9) & 1);
  }
  return { starts, frameSec: SAMPLES_PER_MP3_FRAME / sampleRate };
}
