import { toLanguage, voiceChoiceSchema, voiceListSchema } from '@earmark/contract';
import { z } from 'zod';
import { loadPlan } from '../billing/plan';
import type { Api } from '../http/api';
import { sendMp3 } from '../http/sendMp3';
import { checkSignature, signedAddress } from '../http/signedAddresses';
import type { Services } from '../platform/services';
import { offeredVoices } from './offeredVoices';
import { loadPreview } from './previews';
import { defaultVoice, isLocked } from './voiceChoice';

const previewPath = (voiceId: string): string => `/voices/${voiceId}/preview.mp3`;

export function voiceRoutes(api: Api, services: Services): void {
  const querystring = z.object({
    language: z.string().optional().describe('A BCP-47 tag; omit it for every language'),
  });

  api.get(
    '/voices',
    { schema: { summary: 'The voices that this server can speak', querystring, response: { 200: voiceListSchema } } },
    async ({ user, query }) => {
      const offered = await offeredVoices(
        services.db,
        query.language ? (toLanguage(query.language) ?? 'und') : undefined,
      );
      const { limits } = await loadPlan(services.db, user.id, services.clock());
      const languages = new Set(offered.map(({ language }) => language));
      const chosen = [...languages].map((language) => defaultVoice(offered, language, user, limits));
      return {
        voices: offered.map((voice) => ({
          ...voice,
          locked: isLocked(voice, limits),
          chosen: chosen.includes(voice),
          previewUrl: signedAddress(services, previewPath(voice.id)),
        })),
      };
    },
  );
}

export function previewRoutes(api: Api, services: Services): void {
  api.get(
    previewPath(':voiceId'),
    {
      schema: {
        summary: "A voice's sample, by its previewUrl",
        params: voiceChoiceSchema,
        querystring: z.object({ signature: z.string() }),
      },
    },
    async ({ params, query }, reply) => {
      checkSignature(services, previewPath(params.voiceId), query.signature);
      return sendMp3(reply, await loadPreview(services, params.voiceId));
    },
  );
}
