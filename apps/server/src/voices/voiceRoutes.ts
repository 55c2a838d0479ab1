import { toLanguage, voiceChoiceSchema, voiceListSchema } from '@earmark/contract';
import { z } from 'zod';
import { loadPlan } from '../billing/plan';
import type { Api } from '../http/api';
import { sendMp3 } from '../http/sendMp3';
import { checkSignature, signedAddress } from '../http/signedAddresses';
import type { Platform } from '../platform/platform';
import { offeredVoices } from './offeredVoices';
import { loadPreview } from './previews';
import { defaultVoice, isLocked } from './voiceChoice';

const previewPath = (voiceId: string): string => `/voices/${voiceId}/preview.mp3`;

export function voiceRoutes(api: Api, platform: Platform): void {
  const querystring = z.object({
    language: z.string().optional().describe('A BCP-47 tag; omit it for every language'),
  });

  api.get(
    '/voices',
    { schema: { summary: 'The voices that this server can speak', querystring, response: { 200: voiceListSchema } } },
    async ({ user, query }) => {
      const offered = await offeredVoices(
        platform.db,
        query.language ? (toLanguage(query.language) ?? 'und') : undefined,
      );
      const { limits } = await loadPlan(platform.db, user.id, platform.clock());
      const languages = new Set(offered.map(({ language }) => language));
      const chosen = [...languages].map((language) => defaultVoice(offered, language, user, limits));
      return {
        voices: offered.map((voice) => ({
          ...voice,
          locked: isLocked(voice, limits),
          chosen: chosen.includes(voice),
          previewUrl: signedAddress(platform, previewPath(voice.id)),
        })),
      };
    },
  );
}

export function previewRoutes(api: Api, platform: Platform): void {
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
      checkSignature(platform, previewPath(params.voiceId), query.signature);
      return sendMp3(reply, await loadPreview(platform, params.voiceId));
    },
  );
}
