import { MAX_SPEED, type ArticleWithText } from '@earmark/contract';
import { create } from 'zustand';
import { TOP, type Place } from './positionsStore';

/** Minutes count listening time, so they stand still during a pause. */
export type SleepPlan = { until: 'articleEnd' } | { until: 'timeUp'; minutes: number; leftMs: number };

export interface Playback {
  articleId: string | null;
  text: ArticleWithText | null;
  /** What is heard. During a change of voice this is still the old one. */
  voiceId: string | null;
  place: Place;
  /** These three count unspoken sentences at their likely length. The length is 0 until the server has given one. */
  positionSec: number;
  lengthSec: number;
  /** How far the sound reaches from the place; null once the audio is complete. */
  preparedSec: number | null;
  /** What the listener asked for; `sounding` is what they get. */
  wantsSound: boolean;
  sounding: boolean;
  /** The likely wait until enough is spoken ahead of the listener; null when there is enough. */
  waitSec: number | null;
  /** The highest speed at which the present track can play. */
  speedLimit: number;
  problem: string | null;
  sleep: SleepPlan | null;
}

export const nothingOpen: Playback = {
  articleId: null,
  text: null,
  voiceId: null,
  place: TOP,
  positionSec: 0,
  lengthSec: 0,
  preparedSec: null,
  wantsSound: false,
  sounding: false,
  waitSec: null,
  speedLimit: MAX_SPEED,
  problem: null,
  sleep: null,
};

/** Written only by src/playback. The position changes many times a second, so select narrowly. */
export const usePlaybackStore = create<Playback>(() => nothingOpen);

export function isInPlayer(articleId: string): boolean {
  return usePlaybackStore.getState().articleId === articleId;
}

export function awaitsSound({ wantsSound, sounding }: Playback): boolean {
  return wantsSound && !sounding;
}
