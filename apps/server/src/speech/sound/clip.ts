/** An MP3 that begins and ends in silence and needs no earlier frame, so that clips join in any order without a click. */
export interface Clip {
  mp3: Uint8Array;
  lengthSec: number;
  /** Where the voice begins and ends in the decoded clip. */
  speechFromSec: number;
  speechToSec: number;
}

export interface Silences {
  beforeSec: number;
  afterSec: number;
}

export function speechSecOf({ speechFromSec, speechToSec }: Clip): number {
  return speechToSec - speechFromSec;
}

export function joinClips(clips: Clip[]): Clip {
  const beforeLastSec = clips.slice(0, -1).reduce((sum, { lengthSec }) => sum + lengthSec, 0);
  return {
    mp3: Buffer.concat(clips.map(({ mp3 }) => mp3)),
    lengthSec: beforeLastSec + (clips.at(-1)?.lengthSec ?? 0),
    speechFromSec: clips[0]?.speechFromSec ?? 0,
    speechToSec: beforeLastSec + (clips.at(-1)?.speechToSec ?? 0),
  };
}
