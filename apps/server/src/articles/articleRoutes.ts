import {
  articleChangesSchema,
  articlePatchSchema,
  articleSchema,
  articleWithTextSchema,
  audioListSchema,
} from '@earmark/contract';
import { z } from 'zod';
import { audiosOfArticle } from '../audio/audioRows';
import { toAudio } from '../audio/audioView';
import { idParams as params, noContent, type Api } from '../http/api';
import { changeAccount } from '../platform/accountChange';
import type { Platform } from '../platform/platform';
import { ownArticle, updateArticle } from './articleRows';
import { loadArticleWithText, withAudio } from './articleView';
import { cursorSchema } from './cursors';
import { deleteArticle } from './deleteArticle';
import { syncPlaylist } from './playlistSync';

export function articleRoutes(api: Api, platform: Platform): void {
  const response = { 200: articleSchema };

  api.get(
    '/articles',
    {
      schema: {
        summary: 'The playlist, or its changes since a cursor',
        querystring: z.object({ since: cursorSchema.optional() }),
        response: { 200: articleChangesSchema },
      },
    },
    ({ user, query }) => syncPlaylist(platform, user, query.since),
  );

  api.get(
    '/articles/:id',
    { schema: { summary: 'An article with its text', params, response: { 200: articleWithTextSchema } } },
    ({ user, params: { id } }) => loadArticleWithText(platform, user.id, id),
  );

  api.get(
    '/articles/:id/audio',
    { schema: { summary: "An article's audios, without its text", params, response: { 200: audioListSchema } } },
    async ({ user, params: { id } }) => {
      await ownArticle({ tx: platform.db, user }, id);
      return { audios: (await audiosOfArticle(platform.db, id)).map((audio) => toAudio(platform, audio)) };
    },
  );

  api.patch(
    '/articles/:id',
    { schema: { summary: 'Mark or unmark a favourite', params, body: articlePatchSchema, response } },
    async ({ user, params: { id }, body }) => {
      const article = await changeAccount(platform, user.id, (change) => updateArticle(change, id, body));
      return withAudio(platform, article);
    },
  );

  api.delete(
    '/articles/:id',
    { schema: { summary: 'Delete an article and its audio', params, response: { 204: noContent } } },
    async ({ user, params: { id } }, reply) => {
      await changeAccount(platform, user.id, (change) => deleteArticle(change, id));
      return reply.code(204).send();
    },
  );
}
