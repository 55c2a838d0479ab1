export const MP3_KILOBITS = 48;

/** LAME's 576 samples of lead-in and the 529 of a decoder's filters. No header tells players to skip them. */
const CODEC_DELAY_SAMPLES = 1105;

/** At this bit rate, a higher sample rate would only spread the bits thinner. */
export function mp3SampleRate(sourceRate: number): 22_050 | 24_000 {
  return sourceRate % 24_000 === 0 ? 24_000 : 22_050;
}

/** How much later a sound comes in the decoded file than in the samples that were encoded. */
export function mp3DelaySec(sourceRate: number): number {
  return CODEC_DELAY_SAMPLES / mp3SampleRate(sourceRate);
}
