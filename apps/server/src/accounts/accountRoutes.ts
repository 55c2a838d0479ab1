import { accountPatchSchema, accountSchema, voiceChoiceSchema } from '@earmark/contract';
import { noContent, type Api } from '../http/api';
import { changeAccount } from '../platform/accountChange';
import type { Platform } from '../platform/platform';
import { chooseVoice } from '../voices/voiceChoice';
import { startAccountDeletion } from './accountDeletion';
import { toAccount } from './accountView';
import { bearerToken } from './authentication';
import { savePreferences } from './preferences';
import { closeSession } from './sessions';

export function accountRoutes(api: Api, platform: Platform): void {
  const response = { 200: accountSchema };

  api.get('/account', { schema: { summary: 'The signed-in account', response } }, ({ user }) => toAccount(user));

  api.patch(
    '/account',
    { schema: { summary: 'Change preferences', body: accountPatchSchema, response } },
    async ({ user, body }) =>
      toAccount(await changeAccount(platform, user.id, (change) => savePreferences(change, body))),
  );

  api.put(
    '/account/voice',
    { schema: { summary: "Choose a language's default voice", body: voiceChoiceSchema, response } },
    async ({ user, body }) =>
      toAccount(await changeAccount(platform, user.id, (change) => chooseVoice(change, body.voiceId))),
  );

  api.delete(
    '/account',
    { schema: { summary: 'Delete the account', response: { 202: noContent } } },
    async ({ user }, reply) => {
      await changeAccount(platform, user.id, (change) => startAccountDeletion(change, platform.settings));
      return reply.code(202).send();
    },
  );

  api.delete(
    '/auth/session',
    { schema: { summary: 'Sign out', response: { 204: noContent } } },
    async (request, reply) => {
      await closeSession(platform.db, bearerToken(request));
      return reply.code(204).send();
    },
  );
}
