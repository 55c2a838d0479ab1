import type { AudioPlayer } from 'expo-audio';
import { reportError } from '../services/crashReports';
import type { Track } from './soundPlayer';

/**
 * A second player, which buffers the coming track while the first still reads. The library's own `preload` buffers
 * from the top of a file, and never says when it has.
 */
export class Standby {
  /** Unset after a failure, so that it is loaded again. */
  private uri?: string;
  private place?: { startSec: number; seek?: Promise<void>; reached?: boolean };

  constructor(readonly native: AudioPlayer) {
    native.removeAllListeners('playbackStatusUpdate');
    native.addListener('playbackStatusUpdate', ({ error }) => {
      if (error) this.uri = undefined;
    });
  }

  holds(uri: string): boolean {
    return uri === this.uri && this.native.isLoaded;
  }

  /** Takes the next step toward the track's start. True once it could play from there. */
  prepare({ uri, startSec }: Track): boolean {
    if (startSec !== this.place?.startSec) {
      if (uri !== this.uri) this.native.replace({ uri });
      this.uri = uri;
      this.place = { startSec };
    }
    if (!this.holds(uri)) return false;
    const { place } = this;
    place.seek ??= this.native.seekTo(startSec, 0, 0).then(() => void (place.reached = true), reportError);
    return Boolean(place.reached) && !this.native.currentStatus.isBuffering;
  }

  release(): void {
    this.native.removeAllListeners('playbackStatusUpdate');
    this.native.release();
  }
}
