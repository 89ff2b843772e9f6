import {
  endpoints,
  UPLOAD_TYPE,
  type Endpoint,
  type EndpointName,
  type Endpoints,
} from '@toeboard/domain/admin';
import { z } from 'zod';
import { apiKeyHandlers } from '../api-keys/handlers';
import { assetHandlers } from '../assets/handlers';
import { auditPackHandlers } from '../audit-pack/handlers';
import { auditHandlers } from '../audit/handlers';
import { sessionHandlers } from '../auth/console-handlers';
import { deviceHandlers } from '../devices/handlers';
import { documentHandlers } from '../documents/handlers';
import { COOKIE_ONLY, NO_SIGN_IN, OPEN_BODY_BYTES, replies, type Routes } from '../http/routes';
import { importHandlers } from '../imports/handlers';
import { libraryHandlers } from '../library/handlers';
import { fieldWorkHandlers } from '../listings/handlers';
import { organisationHandlers } from '../organisations/handlers';
import { peopleHandlers } from '../people/handlers';
import { privacyHandlers } from '../privacy/handlers';
import { projectHandlers } from '../projects/handlers';
import { readinessHandlers } from '../readiness/handlers';
import { reportHandlers } from '../reports/handlers';
import { templateImportHandlers } from '../template-imports/handlers';
import { templateHandlers } from '../templates/handlers';
import type { Handlers } from './handlers';
import { uploadOf } from './uploads';

const allHandlers: Handlers<Endpoints> = (services) => ({
  ...sessionHandlers(services),
  ...organisationHandlers(services),
  ...peopleHandlers(services),
  ...privacyHandlers(services),
  ...projectHandlers(services),
  ...templateHandlers(services),
  ...libraryHandlers(services),
  ...templateImportHandlers(services),
  ...assetHandlers(services),
  ...documentHandlers(services),
  ...importHandlers(services),
  ...fieldWorkHandlers(services),
  ...deviceHandlers(services),
  ...auditHandlers(services),
  ...auditPackHandlers(services),
  ...apiKeyHandlers(services),
  ...reportHandlers(services),
  ...readinessHandlers(services),
});

const uploadSchema = z
  .unknown()
  .refine((body) => typeof body === 'function', `Send the file as the body, as ${UPLOAD_TYPE}`)
  .meta({ type: 'string', format: 'binary' });

const schemaOf = ({ summary, who, params, query, body, reply }: Endpoint) => ({
  summary,
  tags: ['admin'],
  ...(who === 'anyone' ? NO_SIGN_IN : COOKIE_ONLY),
  ...(params && { params }),
  ...(query && { querystring: query }),
  ...(body === 'file' ? { body: uploadSchema, consumes: [UPLOAD_TYPE] } : body && { body }),
  ...(reply !== 'file' && { response: replies(reply) }),
});

/** A route for each row of the domain's table of endpoints. */
export const adminRoutes: Routes = (app, services, guards) => {
  app.addContentTypeParser(UPLOAD_TYPE, ({ raw }, _payload, done) => done(null, uploadOf(raw)));

  for (const [name, handle] of Object.entries(allHandlers(services))) {
    const endpoint: Endpoint = endpoints[name as EndpointName];
    const { method, path, who } = endpoint;
    app.route({
      method,
      url: path,
      schema: schemaOf(endpoint),
      ...(who === 'anyone' ? { bodyLimit: OPEN_BODY_BYTES } : { onRequest: guards.inConsole(who) }),
      ...(endpoint.reply === 'file' && { compress: false }),
      exposeHeadRoute: !endpoint.noHead,
      handler(request, reply) {
        const { params, query, body, caller } = request;
        // The schemas above have given each part the type that its handler expects.
        return handle({ params, query, body, caller, by: caller?.user, request, reply } as never);
      },
    });
  }
};
