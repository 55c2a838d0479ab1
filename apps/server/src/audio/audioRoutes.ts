import { audioQuerySchema, audioSchema, MAX_WAIT_SEC, timedAudioSchema, voiceChoiceSchema } from '@earmark/contract';
import { idParams as params, type Api } from '../http/api';
import { changeAccount } from '../platform/accountChange';
import { pollUntil } from '../platform/pollUntil';
import type { Services } from '../platform/services';
import { findAudio, loadSentences } from './audioRows';
import { isComplete, toAudio, wholeSeconds } from './audioView';
import { changeVoice } from './orderAudio';

export function audioRoutes(api: Api, services: Services): void {
  api.post(
    '/articles/:id/audio',
    {
      schema: {
        summary: 'Speak an article in a voice; free if that audio exists',
        params,
        body: voiceChoiceSchema,
        response: { 200: audioSchema },
      },
    },
    async ({ user, params: { id }, body }) =>
      toAudio(services, await changeAccount(services, user.id, (change) => changeVoice(change, id, body.voiceId))),
  );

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
      const audio = await pollUntil(
        () => findAudio(services.db, { id, userId: user.id }),
        (row) => beyondSec === undefined || isComplete(row) || (row.playable && wholeSeconds(row) > beyondSec),
        MAX_WAIT_SEC,
      );
      return { ...toAudio(services, audio), sentences: await loadSentences(services.db, audio, sentencesFrom) };
    },
  );
}
