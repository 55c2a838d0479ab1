import { Refusal, refusalSchema } from '@earmark/contract';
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
import { accountRoutes } from '../accounts/accountRoutes';
import { signInRoutes } from '../accounts/signInRoutes';
import { articleRoutes } from '../articles/articleRoutes';
import { audioRoutes } from '../audio/audioRoutes';
import { mediaRoutes } from '../audio/mediaRoutes';
import { billingRoutes, providerRoutes } from '../billing/billingRoutes';
import type { Services } from '../platform/services';
import { MINUTE_MS } from '../platform/time';
import { previewRoutes, voiceRoutes } from '../voices/voiceRoutes';
import type { Api } from './api';
import { authenticate } from './authentication';
import { answerWithRefusal } from './refusals';
import { statusRoutes } from './statusRoutes';

const openRoutes = [statusRoutes, signInRoutes, providerRoutes, mediaRoutes, previewRoutes];
const signedInRoutes = [accountRoutes, articleRoutes, audioRoutes, voiceRoutes, billingRoutes];

/** Many clients label every call as JSON, those without a body too. */
function acceptEmptyJson(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) => {
    if (body) void parseJson(request, body, done);
    else done(null);
  });
}

export async function buildApi(services: Services): Promise<Api> {
  const { settings } = services;
  const loggerInstance: FastifyBaseLogger = services.log;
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

  // Sessions travel in a header and never in cookies, so any origin may call, browser extensions included.
  await api.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'content-range'],
    maxAge: 7200,
  });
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

  for (const mount of openRoutes) mount(api, services);
  await api.register((signedIn: Api, _options, done) => {
    signedIn.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, security: [{ session: [] }] };
    });
    signedIn.addHook('onRequest', async (request) => {
      request.user = await authenticate(services, request);
    });
    for (const mount of signedInRoutes) mount(signedIn, services);
    done();
  });
  api.setNotFoundHandler((request, reply) => answerWithRefusal(new Refusal('NOT_FOUND'), request, reply));
  return api;
}
