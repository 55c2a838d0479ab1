import { minimumLeadSec, Refusal, reloadIntervalSec, type TimedSentence } from '@earmark/contract';
import { partFile, wholeFile } from '../../audio/audioPaths';
import { SegmentCutter, type Segment } from '../../audio/stream/segmentCutter';
import type { FileStore } from '../../platform/files/fileStore';
import type { Platform } from '../../platform/platform';
import type { AudioPartRow, AudioRow } from '../../platform/schema';
import type { RecordedStretch } from '../../speech/speechService';
import type { LengthForecast } from './lengthForecast';
import { commitPart, type Take } from './takes';

/** Fast voices make dozens of segments a second; gathering them spares storage and the database. */
const PUBLISH_INTERVAL_MS = 500;

async function* joined(files: FileStore, paths: string[]): AsyncIterable<Uint8Array> {
  for (const path of paths) yield* await files.read(path);
}

/** Publishes a take as it is spoken: in parts for the stream, then as one file. */
export class GrowingAudio {
  private readonly cutter = new SegmentCutter();
  private readonly partFiles: string[] = [];
  private audio: AudioRow;
  private segments: Segment[] = [];
  private sentences: TimedSentence[] = [];
  private publishedSentences = 0;
  private publishedAt = 0;

  constructor(
    private readonly platform: Platform,
    private readonly take: Take,
    private readonly forecast: LengthForecast,
  ) {
    this.audio = take.audio;
  }

  async add({ mp3, sentences, pace }: RecordedStretch): Promise<void> {
    this.segments.push(...this.cutter.push(mp3));
    this.sentences.push(...sentences);
    this.forecast.hear(sentences);
    // A playlist's target duration may never change once a player has seen it.
    const reloadSec = this.audio.playable ? this.audio.reloadSec : reloadIntervalSec(pace);
    this.audio = { ...this.audio, pace, reloadSec };
    if (!this.isPartDue()) return;
    const part = await this.storePart();
    await commitPart(this.platform, this.audio, part);
  }

  async finish(): Promise<void> {
    this.segments.push(this.cutter.finish());
    const part = await this.storePart();
    const storagePath = wholeFile(this.audio);
    await this.store(storagePath, joined(this.platform.files, this.partFiles));
    await commitPart(this.platform, { ...this.audio, storagePath }, part);
  }

  private get unpublishedSec(): number {
    return this.segments.reduce((sum, { durationSec }) => sum + durationSec, 0);
  }

  private isPartDue(): boolean {
    if (!this.audio.playable)
      return this.unpublishedSec >= minimumLeadSec(this.audio.reloadSec, this.take.listenerSpeed);
    return this.segments.length > 0 && performance.now() - this.publishedAt >= PUBLISH_INTERVAL_MS;
  }

  private async storePart(): Promise<AudioPartRow> {
    const { audio, segments, sentences } = this;
    const mp3 = Buffer.concat(segments.map((segment) => segment.mp3));
    const path = partFile(audio, audio.segmentCount);
    await this.store(path, mp3);
    this.partFiles.push(path);

    const part = {
      audioId: audio.id,
      take: audio.take,
      firstSegment: audio.segmentCount,
      firstByte: audio.bytes,
      segmentBytes: segments.map((segment) => segment.mp3.length),
      firstSentence: this.publishedSentences,
      sentences,
    };
    const durationSec = audio.durationSec + this.unpublishedSec;
    this.audio = {
      ...audio,
      playable: true,
      durationSec,
      expectedSec: Math.max(durationSec, this.forecast.totalSec),
      bytes: audio.bytes + mp3.length,
      segmentCount: audio.segmentCount + segments.length,
      segmentSec: audio.playable ? audio.segmentSec : (segments[0]?.durationSec ?? 0),
    };
    this.publishedSentences += sentences.length;
    this.publishedAt = performance.now();
    this.segments = [];
    this.sentences = [];
    return part;
  }

  private store(...file: Parameters<FileStore['write']>): Promise<void> {
    return this.platform.files.write(...file).catch((cause: unknown) => {
      throw new Refusal('STORAGE_FAILED', { cause });
    });
  }
}
