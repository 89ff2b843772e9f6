import helmet from 'helmet';
import { Refusal } from '../refusal';
import type { Settings } from '../services';
import type { App } from './routes';

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
});

export function secure(app: App, { trustedProxy }: Settings) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  if (!trustedProxy) return;
  // The fault is the deployment's, so the code is one that makes a phone keep its work and retry.
  app.addHook('onRequest', ({ protocol, routeOptions }, _reply, done) => {
    if (protocol === 'https' || routeOptions.url?.startsWith('/health/')) return done();
    done(new Refusal('unavailable', 'Use HTTPS. The proxy must send X-Forwarded-Proto: https.'));
  });
}
