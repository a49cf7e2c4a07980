import helmet from 'helmet';
import { compressLongJson } from './compression.js';
import { parseInput, sendError } from './errors.js';
import { isFromThisComputer } from './fence.js';
import { requireSessions } from './guards.js';
import { acceptJsonBodies, BODY_BYTES } from './json-bodies.js';
import { limitRates } from './rate-limits.js';
import { refuse } from './refusals.js';
import { offerWrites } from './writes.js';

export const serverOptions = (settings) => ({
  bodyLimit: BODY_BYTES,
  trustProxy: settings.trustProxy,
  // Time for a 20 MB plan on a weak signal.
  requestTimeout: 15 * 60_000,
  frameworkErrors: sendError,
  return503OnClosing: false,
});

function securityHeaders({ publicUrl }) {
  const isHttps = Boolean(publicUrl?.startsWith('https:'));
  return helmet({
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'blob:', 'data:'],
        'media-src': ["'self'", 'blob:', 'data:'],
        'font-src': ["'self'", 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        // Older Safari does not count a page's own websocket as 'self'.
        'connect-src': ["'self'", 'blob:', 'data:', 'ws:', 'wss:'],
        // It would break a server that a crew reaches over plain http on the site's own network.
        'upgrade-insecure-requests': null,
      },
    },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
  });
}

/** What holds for every route, in the order that a request meets it. */
export async function applyConventions(app) {
  const setHeaders = securityHeaders(app.settings);
  let isClosing = false;

  app.addHook('onRequest', (request, reply, done) => {
    if (isClosing) return done(refuse.unavailable('The server is restarting. Try again shortly.'));
    if (app.settings.mode === 'local' && !isFromThisComputer(request)) return done(refuse.notLocal());
    setHeaders(request.raw, reply.raw, done);
  });
  app.addHook('onSend', (request, reply, payload, done) => {
    // A kept-alive connection would hold the shutdown up.
    if (isClosing) reply.header('connection', 'close');
    if (request.user && !reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done();
  });
  app.addHook('onSend', compressLongJson);
  app.addHook('preClose', async () => {
    isClosing = true;
  });

  requireSessions(app);
  offerWrites(app);
  await limitRates(app);
  acceptJsonBodies(app);
  app.setValidatorCompiler(({ schema }) => (input) => {
    try {
      return { value: parseInput(schema, input) };
    } catch (error) {
      return { error };
    }
  });
  app.setSerializerCompiler(() => JSON.stringify);
  app.setNotFoundHandler((request, reply) => sendError(refuse.notFound('address'), request, reply));

  app.decorate('routeList', []);
  app.addHook('onRoute', (route) => void app.routeList.push(route));
}
