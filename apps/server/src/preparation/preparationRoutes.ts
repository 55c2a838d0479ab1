import {
  articleSchema,
  audioOrderSchema,
  audioSchema,
  listenerReportSchema,
  MAX_PAGE_BYTES,
  revoicingQuerySchema,
  revoicingQuoteSchema,
  revoicingSchema,
  saveRequestSchema,
  soundSourceSchema,
} from '@earmark/contract';
import type { onRequestHookHandler } from 'fastify';
import { ownArticle } from '../articles/articleRows';
import { withAudio } from '../articles/articleView';
import { toAudio } from '../audio/audioView';
import { findSoundSource } from '../audio/soundSource';
import { idParams as params, noContent, type Api } from '../http/api';
import { changeAccount } from '../platform/accountChange';
import { demandRoom } from '../platform/dataDisk';
import type { Platform } from '../platform/platform';
import type { PageReader } from './reading/pageReader';
import { saveArticle } from './saveArticle';
import { retryIfFailed } from './savePage';
import { changeVoice } from './speaking/changeVoice';
import { noteListener } from './speaking/noteListener';
import { quoteRevoicing, revoice } from './speaking/revoicing';

export function preparationRoutes(api: Api, platform: Platform, reader: PageReader): void {
  const response = { 200: articleSchema };
  const onlyWithRoom: onRequestHookHandler = (_request, _reply, done) => {
    demandRoom(platform.disk);
    done();
  };

  api.post(
    '/articles',
    {
      onRequest: onlyWithRoom,
      // JSON escapes make posted HTML longer than it is.
      bodyLimit: 2 * MAX_PAGE_BYTES,
      schema: {
        summary: 'Save an article: 201 when new, 200 when already saved',
        body: saveRequestSchema,
        response: { ...response, 201: articleSchema },
      },
    },
    async ({ user, body }, reply) => {
      const { article, isNew } = await saveArticle(platform, reader, user.id, body);
      return reply.code(isNew ? 201 : 200).send(await withAudio(platform, article));
    },
  );

  api.post(
    '/articles/:id/retry',
    { onRequest: onlyWithRoom, schema: { summary: 'Queue a failed article again', params, response } },
    async ({ user, params: { id } }) => {
      const article = await changeAccount(platform, user.id, async (change) =>
        retryIfFailed(change, await ownArticle(change, id)),
      );
      return withAudio(platform, article);
    },
  );

  api.post(
    '/articles/:id/audio',
    {
      onRequest: onlyWithRoom,
      schema: {
        summary: 'Speak an article in a voice; free if that audio exists',
        params,
        body: audioOrderSchema,
        response: { 200: audioSchema },
      },
    },
    async ({ user, params: { id }, body }) =>
      toAudio(platform, await changeAccount(platform, user.id, (change) => changeVoice(change, id, body))),
  );

  api.post(
    '/revoicing/quote',
    {
      schema: {
        summary: "What it would cost for these articles to be read by their languages' default voices",
        body: revoicingQuerySchema,
        response: { 200: revoicingQuoteSchema },
      },
    },
    ({ user, body }) => changeAccount(platform, user.id, (change) => quoteRevoicing(change, body.articleIds)),
  );

  api.post(
    '/revoicing',
    {
      onRequest: onlyWithRoom,
      schema: { summary: "Carry out a quote's orders", body: revoicingSchema, response: { 204: noContent } },
    },
    async ({ user, body }, reply) => {
      await revoice(platform, user.id, body);
      return reply.code(204).send();
    },
  );

  api.put(
    '/audio/:id/listener',
    {
      schema: {
        summary: "Speak from the listener's sentence first, and say where it can be heard",
        params,
        body: listenerReportSchema,
        response: { 200: soundSourceSchema },
      },
    },
    async ({ user, params: { id }, body }) => {
      await changeAccount(platform, user.id, (change) => noteListener(change, id, body));
      return findSoundSource(platform, id, body);
    },
  );
}
