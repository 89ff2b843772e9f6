import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import { limits } from '@toeboard/domain';
import fastify from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { adminRoutes } from './admin/api-routes';
import { consolePageRoutes } from './admin/page-routes';
import { auditPackRoutes } from './audit-pack/routes';
import { createGuards } from './auth/guards';
import { passwordPageRoutes } from './auth/password-page-routes';
import { authRoutes } from './auth/routes';
import { documentRoutes } from './documents/routes';
import { hours, minutes } from './durations';
import { exportRoutes } from './exports/routes';
import { handoverRoutes } from './handover/routes';
import { healthRoutes } from './health/routes';
import { limitJsonMemory } from './http/body-memory';
import { drainOnClose } from './http/draining';
import { sendConnectionError, sendError } from './http/errors';
import { loggingOptions } from './http/logging';
import { serveOpenApi } from './http/openapi';
import type { App } from './http/routes';
import { secure } from './http/security';
import { runJobs } from './jobs';
import { mediaRoutes } from './media/routes';
import { mailSettingsRoutes } from './notices/settings-routes';
import { pdfRoutes } from './pdfs/routes';
import { pullRoutes } from './pull/routes';
import { readinessRoutes } from './readiness/routes';
import { recordRoutes } from './records/routes';
import { parseOrRefuse, Refusal } from './refusal';
import type { Services } from './services';
import { timesheetExportRoutes } from './timesheets/exports';
import { fieldWriteRoutes } from './writes/routes';

const subjects = [
  healthRoutes,
  authRoutes,
  passwordPageRoutes,
  mailSettingsRoutes,
  pullRoutes,
  fieldWriteRoutes,
  recordRoutes,
  mediaRoutes,
  documentRoutes,
  handoverRoutes,
  exportRoutes,
  pdfRoutes,
  readinessRoutes,
  auditPackRoutes,
  timesheetExportRoutes,
  adminRoutes,
  consolePageRoutes,
];

/** The database must be migrated first. The caller listens, closes, and then ends the pool. */
export async function createServer(services: Services): Promise<App> {
  const { settings } = services;
  const app: App = fastify({
    ...loggingOptions(services),
    https: settings.tls ?? null,
    trustProxy: settings.trustedProxy ?? false,
    bodyLimit: limits.listBytes,
    // A slow upload may take hours, but a silent one is dropped.
    requestTimeout: hours(6),
    connectionTimeout: minutes(2),
    // Refusing these keys would fail a whole list for one item's sake.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => ({
    value: parseOrRefuse(schema, input),
  }));
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  secure(app, settings);
  limitJsonMemory(app);
  drainOnClose(app);
  runJobs(app, services);

  await app.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 3 },
  });
  await serveOpenApi(app);

  const guards = createGuards(app, services);
  for (const routes of subjects) {
    // Each has a scope of its own, so that a body parser which one adds reaches no other.
    await app.register((scope: App, _options, done) => {
      routes(scope, services, guards);
      done();
    });
  }
  return app;
}
