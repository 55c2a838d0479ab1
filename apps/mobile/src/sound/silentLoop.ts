import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import silence from '../../assets/silence.wav';
import { tickClock } from '../services/clock';

const TICK_MS = 250;

/**
 * Plays silence while the listener waits for sound. Without it iOS suspends a locked app, and Android gives up its wake
 * lock and sends none of the reports that stand in for timers.
 */
export class SilentLoop {
  private readonly native: AudioPlayer;
  private state: 'off' | 'starting' | 'on' = 'off';

  /** `onToggled` tells of a call or unplugged headphones, which only a player that is playing notices. */
  constructor(onToggled: (playing: boolean) => void) {
    this.native = createAudioPlayer(silence, { updateInterval: TICK_MS, keepAudioSessionActive: true });
    this.native.loop = true;
    this.native.addListener('playbackStatusUpdate', () => {
      // The report may be a late echo of `run`, so ask the player itself.
      const { playing, isBuffering } = this.native.currentStatus;
      if (!isBuffering && this.state === (playing ? 'off' : 'on')) {
        this.state = 'off';
        // Pausing a player that a call has paused would keep Android from resuming it.
        if (playing) this.native.pause();
        onToggled(playing);
      } else if (playing && this.state === 'starting') {
        this.state = 'on';
      }
      tickClock();
    });
  }

  run(awake: boolean): void {
    if (awake === (this.state !== 'off')) return;
    this.state = awake ? 'starting' : 'off';
    if (awake) this.native.play();
    else this.native.pause();
  }

  release(): void {
    this.native.removeAllListeners('playbackStatusUpdate');
    this.run(false);
    this.native.release();
  }
}
