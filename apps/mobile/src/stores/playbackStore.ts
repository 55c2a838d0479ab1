import { MAX_SPEED, type TextBlock, type TimedAudio } from '@earmark/contract';
import { create } from 'zustand';
import type { ListName } from '../types/routes';

/** Minutes count listening time, so they stand still during a pause. */
export type SleepPlan = { until: 'articleEnd' } | { until: 'timeUp'; minutes: number; leftMs: number };

export interface Playback {
  articleId: string | null;
  /** The list that supplies the next article. */
  list: ListName;
  blocks: TextBlock[] | null;
  /** Voices in which the article exists already. */
  spokenVoiceIds: string[];
  /** What is heard. During a change of voice this is still the old one. */
  audio: TimedAudio | null;
  positionSec: number;
  /** What the listener asked for; `sounding` is what they get. */
  wantsSound: boolean;
  sounding: boolean;
  /** Waiting until enough is prepared ahead of the listener. */
  gathering: boolean;
  /** The highest speed at which the present track can play. */
  speedLimit: number;
  problem: string | null;
  sleep: SleepPlan | null;
}

export const nothingOpen: Playback = {
  articleId: null,
  list: 'all',
  blocks: null,
  spokenVoiceIds: [],
  audio: null,
  positionSec: 0,
  wantsSound: false,
  sounding: false,
  gathering: false,
  speedLimit: MAX_SPEED,
  problem: null,
  sleep: null,
};

/** Written only by src/playback. The position changes many times a second, so select narrowly. */
export const usePlaybackStore = create<Playback>(() => nothingOpen);
