import {
  articleChangesSchema,
  articlePatchSchema,
  articleSchema,
  articleWithTextSchema,
  MAX_PAGE_BYTES,
  saveRequestSchema,
} from '@earmark/contract';
import { z } from 'zod';
import { idParams as params, noContent, type Api } from '../http/api';
import { changeAccount } from '../platform/accountChange';
import type { Services } from '../platform/services';
import { ownArticle, updateArticle } from './articleRows';
import { loadArticleWithText, withAudio } from './articleView';
import { deleteArticle } from './deleteArticle';
import { cursorSchema, syncPlaylist } from './playlistSync';
import { retryIfFailed, saveArticle } from './saveArticle';

export function articleRoutes(api: Api, services: Services): void {
  const response = { 200: articleSchema };

  api.post(
    '/articles',
    {
      // JSON escapes make posted HTML longer than it is.
      bodyLimit: 2 * MAX_PAGE_BYTES,
      schema: {
        summary: 'Save an article: 201 when new, 200 when already saved',
        body: saveRequestSchema,
        response: { ...response, 201: articleSchema },
      },
    },
    async ({ user, body }, reply) => {
      const { article, isNew } = await changeAccount(services, user.id, (change) => saveArticle(change, body));
      return reply.code(isNew ? 201 : 200).send(await withAudio(services, article));
    },
  );

  api.get(
    '/articles',
    {
      schema: {
        summary: 'The playlist, or its changes since a cursor',
        querystring: z.object({ since: cursorSchema.optional() }),
        response: { 200: articleChangesSchema },
      },
    },
    ({ user, query }) => syncPlaylist(services, user, query.since),
  );

  api.get(
    '/articles/:id',
    { schema: { summary: 'An article with its text', params, response: { 200: articleWithTextSchema } } },
    ({ user, params: { id } }) => loadArticleWithText(services, user.id, id),
  );

  api.patch(
    '/articles/:id',
    { schema: { summary: 'Mark or unmark a favourite', params, body: articlePatchSchema, response } },
    async ({ user, params: { id }, body }) => {
      const article = await changeAccount(services, user.id, (change) => updateArticle(change, id, body));
      return withAudio(services, article);
    },
  );

  api.post(
    '/articles/:id/retry',
    { schema: { summary: 'Queue a failed article again', params, response } },
    async ({ user, params: { id } }) => {
      const article = await changeAccount(services, user.id, async (change) =>
        retryIfFailed(change, await ownArticle(change, id)),
      );
      return withAudio(services, article);
    },
  );

  api.delete(
    '/articles/:id',
    { schema: { summary: 'Delete an article and its audio', params, response: { 204: noContent } } },
    async ({ user, params: { id } }, reply) => {
      await changeAccount(services, user.id, (change) => deleteArticle(change, id));
      return reply.code(204).send();
    },
  );
}
