import { Refusal, refusalSchema } from '@earmark/contract';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify, type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/accountRoutes';
import { addSessionCheck } from './accounts/authentication';
import { signInRoutes } from './accounts/signInRoutes';
import { articleRoutes } from './articles/articleRoutes';
import { audioRoutes } from './audio/audioRoutes';
import { mediaRoutes } from './audio/mediaRoutes';
import { billingRoutes, providerRoutes } from './billing/billingRoutes';
import type { Api } from './http/api';
import { answerWithRefusal } from './http/refusals';
import { statusRoutes } from './http/statusRoutes';
import type { Platform } from './platform/platform';
import { MINUTE_MS } from './platform/time';
import { preparationRoutes } from './preparation/preparationRoutes';
import type { PageReader } from './preparation/reading/pageReader';
import { previewRoutes, voiceRoutes } from './voices/voiceRoutes';

const openRoutes = [statusRoutes, signInRoutes, providerRoutes, mediaRoutes, previewRoutes];
const signedInRoutes = [accountRoutes, preparationRoutes, articleRoutes, audioRoutes, voiceRoutes, billingRoutes];

/** Many clients label every call as JSON, those without a body too. */
function acceptEmptyJson(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) => {
    if (body) void parseJson(request, body, done);
    else done(null);
  });
}

export async function buildApi(platform: Platform, reader: PageReader): Promise<Api> {
  const { settings } = platform;
  const loggerInstance: FastifyBaseLogger = platform.log;
  const api = fastify({
    loggerInstance,
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: 2 * MINUTE_MS,
    frameworkErrors: answerWithRefusal,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerWithRefusal);
  acceptEmptyJson(api);
  api.decorateRequest('user');
  api.addHook('onRoute', ({ schema }) => {
    if (schema?.response) schema.response = { ...schema.response, default: refusalSchema.describe('A refusal') };
  });
  // A phone's HTTP cache would keep addresses, text and audio on disk after sign-out or deletion.
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  // Sessions travel in a header and never in cookies, so any origin may call, browser extensions included.
  await api.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'content-range'],
    maxAge: 7200,
  });
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await api.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await api.register(rateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.user?.id ?? request.ip,
    errorResponseBuilder: () => new Refusal('RATE_LIMITED'),
  });
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Earmark', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });

  addSessionCheck(api, platform);
  for (const mount of openRoutes) mount(api, platform);
  await api.register((signedIn: Api, _options, done) => {
    signedIn.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, security: [{ session: [] }] };
    });
    signedIn.addHook('onRequest', api.requireSession);
    for (const mount of signedInRoutes) mount(signedIn, platform, reader);
    done();
  });
  api.setNotFoundHandler((request, reply) => answerWithRefusal(new Refusal('NOT_FOUND'), request, reply));
  return api;
}
