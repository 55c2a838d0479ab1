import {
  accountSchema,
  articleChangesSchema,
  articleSchema,
  articleWithTextSchema,
  audioListSchema,
  audioSchema,
  entitlementSchema,
  MAX_WAIT_SEC,
  providerPageSchema,
  readAnswer,
  revoicingQuoteSchema,
  sessionSchema,
  soundSourceSchema,
  timedAudioSchema,
  usageSchema,
  voiceListSchema,
  type Account,
  type AccountPatch,
  type Article,
  type ArticleChanges,
  type ArticleWithText,
  type Audio,
  type AudioOrder,
  type Entitlement,
  type ListenerReport,
  type PaidTier,
  type Revoicing,
  type RevoicingQuote,
  type SaveSource,
  type Session,
  type SoundSource,
  type TimedAudio,
  type Usage,
  type Voice,
} from '@earmark/contract';
import { ANSWER_WITHIN_MS, request, send } from './request';

export const api = {
  signInWithGoogle: (idToken: string): Promise<Session> =>
    request('POST', '/auth/google', sessionSchema, { body: { idToken } }),
  endSession: (formerToken: string): Promise<unknown> => send('DELETE', '/auth/session', { formerToken }),

  getAccount: (): Promise<Account> => request('GET', '/account', accountSchema),
  savePreferences: (body: AccountPatch): Promise<Account> => request('PATCH', '/account', accountSchema, { body }),
  chooseVoice: (voiceId: string): Promise<Account> =>
    request('PUT', '/account/voice', accountSchema, { body: { voiceId } }),
  deleteAccount: (): Promise<unknown> => send('DELETE', '/account'),

  async saveArticle(url: string, source: SaveSource): Promise<{ article: Article; duplicate: boolean }> {
    const { status, content } = await send('POST', '/articles', { body: { url, source } });
    return { article: readAnswer(articleSchema, content), duplicate: status !== 201 };
  },
  listArticles: (since?: string): Promise<ArticleChanges> =>
    request('GET', '/articles', articleChangesSchema, { query: { since } }),
  getArticle: (id: string): Promise<ArticleWithText> =>
    request('GET', `/articles/${encodeURIComponent(id)}`, articleWithTextSchema),
  listAudios: async (articleId: string): Promise<Audio[]> =>
    (await request('GET', `/articles/${articleId}/audio`, audioListSchema)).audios,
  setFavourite: (id: string, favourite: boolean): Promise<Article> =>
    request('PATCH', `/articles/${id}`, articleSchema, { body: { favourite } }),
  retryArticle: (id: string): Promise<Article> => request('POST', `/articles/${id}/retry`, articleSchema),
  deleteArticle: (id: string): Promise<unknown> => send('DELETE', `/articles/${id}`),

  listVoices: async (language?: string): Promise<Voice[]> =>
    (await request('GET', '/voices', voiceListSchema, { query: { language } })).voices,
  quoteRevoicing: (articleIds: string[]): Promise<RevoicingQuote> =>
    request('POST', '/revoicing/quote', revoicingQuoteSchema, { body: { articleIds } }),
  revoice: (body: Revoicing): Promise<unknown> => send('POST', '/revoicing', { body, timeoutMs: 60_000 }),
  requestAudio: (articleId: string, body: Partial<AudioOrder> & { voiceId: string }): Promise<Audio> =>
    request('POST', `/articles/${articleId}/audio`, audioSchema, { body }),
  getAudio: (id: string): Promise<TimedAudio> => request('GET', `/audio/${id}`, timedAudioSchema),
  reportListener: (audioId: string, body: ListenerReport, signal: AbortSignal): Promise<SoundSource> =>
    request('PUT', `/audio/${audioId}/listener`, soundSourceSchema, {
      body,
      signal,
      timeoutMs: ANSWER_WITHIN_MS + MAX_WAIT_SEC * 1000,
    }),

  getUsage: (): Promise<Usage> => request('GET', '/usage', usageSchema),
  getEntitlement: (): Promise<Entitlement> => request('GET', '/entitlement', entitlementSchema),
  getCheckoutUrl: async (tier: PaidTier, returnUrl: string): Promise<string> =>
    (await request('POST', '/billing/checkout', providerPageSchema, { body: { tier, returnUrl } })).url,
  getManageUrl: async (returnUrl: string): Promise<string> =>
    (await request('POST', '/billing/manage', providerPageSchema, { body: { returnUrl } })).url,
};
