import { LogController, type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import type { Services } from '../services';

class OneLinePerRequest extends LogController {
  override incomingRequest() {}

  override requestCompleted(error: Error | null, request: FastifyRequest, reply: FastifyReply) {
    const line = {
      req: request,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      userId: request.caller?.user.id,
    };
    if (error) request.log.error({ ...line, err: error }, 'reply failed');
    else request.log.info(line, 'request');
  }
}

// Only what is named here is logged. An address can hold a password link's token, so the route's
// pattern stands for it, and a database error's detail can hold a whole row.
const serializers = {
  req: ({ method, routeOptions, ip }: FastifyRequest) => ({ method, route: routeOptions.url, ip }),
  err: ({ name, code, message, stack = '' }: FastifyError) => ({
    type: name,
    code,
    message,
    stack,
  }),
};

export const loggingOptions = ({ settings, logStream }: Services) => ({
  logger: { level: settings.logLevel, stream: logStream, serializers },
  logController: new OneLinePerRequest(),
});
