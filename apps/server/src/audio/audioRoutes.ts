import { audioQuerySchema, MAX_WAIT_SEC, timedAudioSchema } from '@earmark/contract';
import { idParams as params, type Api } from '../http/api';
import type { Platform } from '../platform/platform';
import { findAudio } from './audioRows';
import { isComplete, toAudio, wholeSeconds } from './audioView';
import { loadTimings } from './spokenSentences';

export function audioRoutes(api: Api, platform: Platform): void {
  api.get(
    '/audio/:id',
    {
      schema: {
        summary: 'An audio with its sentence timings',
        params,
        querystring: audioQuerySchema,
        response: { 200: timedAudioSchema },
      },
    },
    async ({ user, params: { id }, query: { beyondSec, sentencesFrom } }) => {
      const audio = await platform.bulletins.waitUntil(
        id,
        () => findAudio(platform.db, { id, userId: user.id }),
        (row) => beyondSec === undefined || isComplete(row) || (row.playable && wholeSeconds(row) > beyondSec),
        MAX_WAIT_SEC,
      );
      return { ...toAudio(platform, audio), sentences: (await loadTimings(platform.db, audio)).slice(sentencesFrom) };
    },
  );
}
