import { headStartSec, type Audio, type ListenerReport } from '@earmark/contract';
import { api } from '../api';
import { openDownload } from '../downloads/downloads';
import { findDownload, type Place } from '../stores';
import { Timeline } from './timeline';

/** Something that a player can load. */
export interface Medium {
  kind: 'download' | 'file' | 'stream';
  uri: string;
  firstSentence: number;
  /** The second in it at which that sentence begins. */
  leadInSec: number;
  /** How much of it the player is sure to know. It may clamp a seek beyond that. */
  knownSec: number;
}

/** What is known of one audio, with a medium if it can be heard from where the listener is. */
export interface Source {
  audio: Audio;
  timeline: Timeline;
  medium?: Medium;
}

/** The download of that audio, or else the server's answer to where the listener is. */
export async function findSource(
  { id, articleId }: Pick<Audio, 'id' | 'articleId'>,
  report: ListenerReport,
  signal: AbortSignal,
): Promise<Source> {
  const download = findDownload(articleId)?.audioId === id && (await openDownload(articleId));
  if (download) {
    const { sentences, ...audio } = download.audio;
    const lengthsSec = sentences.map(
      ({ startSec }, at) => (sentences[at + 1]?.startSec ?? audio.durationSec) - startSec,
    );
    const medium = whole('download', download.uri, sentences[0]?.startSec ?? 0);
    return { audio, timeline: new Timeline(lengthsSec, audio.durationSec), medium };
  }

  const { url, startSec, lengthsSec, audio } = await api.reportListener(id, report, signal);
  const timeline = new Timeline(lengthsSec, audio.expectedSec);
  if (!url) return { audio, timeline };
  const skippedSec = timeline.secondOf({ sentence: report.sentence, offsetSec: -startSec });
  if (audio.complete) return { audio, timeline, medium: whole('file', url, -skippedSec) };
  const knownSec = timeline.preparedSec(report.sentence) - skippedSec;
  const medium: Medium = { kind: 'stream', uri: url, firstSentence: report.sentence, leadInSec: startSec, knownSec };
  return { audio, timeline, medium };
}

function whole(kind: Medium['kind'], uri: string, leadInSec: number): Medium {
  return { kind, uri, firstSentence: 0, leadInSec, knownSec: Infinity };
}

/** The article's second at which the medium begins. */
export function beginningSec({ timeline, medium }: Source): number {
  return medium ? timeline.secondOf({ sentence: medium.firstSentence, offsetSec: -medium.leadInSec }) : 0;
}

/** The medium's second for a place; undefined if it does not hold that place. */
export function secondIn(source: Source | undefined, place: Place): number | undefined {
  if (!source?.medium || place.sentence < source.medium.firstSentence) return undefined;
  const second = Math.max(0, source.timeline.secondOf(place) - beginningSec(source));
  return second < source.medium.knownSec ? second : undefined;
}

export function leadSec({ timeline }: Source, place: Place): number {
  return timeline.preparedSec(place.sentence) - timeline.secondOf(place);
}

/** How long until a listener can go on to the end without catching up; 0 if they can now. */
export function secondsToWait(source: Source, place: Place, speed: number): number {
  const { pace } = source.audio;
  const remainingSec = source.timeline.lengthSec - source.timeline.secondOf(place);
  return pace
    ? Math.max(0, Math.floor(headStartSec({ pace, speed, remainingSec }) - leadSec(source, place))) / pace
    : 0;
}
